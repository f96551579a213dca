import type { PickedDocument } from '@/services/types';

/** Opens the browser's file dialog. `accept` is the attribute of a file input. */
export function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function pickDocument(): Promise<PickedDocument | null> {
  const file = await chooseFile('');
  return file ? { name: file.name, byteCount: file.size, formPart: file } : null;
}
