import { Sheet, type SheetProps } from '../overlays/Sheet';
import { FormFooter, type FormFooterProps } from './FormFooter';

export function FormSheet(props: FormFooterProps & Omit<SheetProps, 'footer'>) {
  async function requestClose() {
    if (await props.form.confirmDiscard()) {
      props.onClose();
    }
  }

  return <Sheet {...props} onClose={requestClose} footer={<FormFooter {...props} />} />;
}
