/** Requests that send or receive a file. */
import type { AxiosResponseHeaders } from 'axios';

import type { SharingService } from '@/services/types';

/** A file of a few megabytes outlasts the standard timeout on a slow mobile connection. */
const FILE_TIMEOUT_MS = 60_000;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// The generated client asks for a Blob, whose bytes React Native keeps outside JavaScript.
const DOWNLOAD_OPTIONS = {
  responseType: 'arraybuffer',
  timeout: FILE_TIMEOUT_MS,
  transformResponse: parseErrorBody,
} as const;

/** The JSON body of a refused download also arrives as bytes. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = headers['content-type'] === 'application/json';
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Returns the options of a generated request that sends `body` as multipart form data. */
export function createUploadOptions<TBody extends { file: Blob }>(body: TBody) {
  const { file, ...fields } = body;
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, String(value));
  }
  formData.append('file', file);
  // The generated serializer would turn React Native's file part into JSON.
  return { body, bodySerializer: () => formData, timeout: FILE_TIMEOUT_MS };
}

/** Downloads an .xlsx file with `sendRequest`, and opens the share sheet for it. */
export async function shareWorkbook(
  sharing: SharingService,
  fileStem: string,
  sendRequest: (options: typeof DOWNLOAD_OPTIONS) => Promise<{ data: unknown }>,
): Promise<void> {
  const { data } = await sendRequest(DOWNLOAD_OPTIONS);
  await sharing.shareFile({
    fileName: `${fileStem}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    bytes: new Uint8Array(data as ArrayBuffer),
  });
}
