import type { NoticeResponse } from '@roostdesk/contracts';

import { callApi, getDemoAccount, listItems } from '../support';
import { createTenantWithRentDue, readSharedHtml } from '../support/rentCollection';
import { defineScenes, type Scene } from './support/scenes';

const A4_SIZE = { width: 794, height: 1123 };

/** Covers the app with the shared document, scaled from A4 to the width of the screen. */
const showSharedDocument: Scene['steps'] = async ({ page, t }) => {
  const html = await readSharedHtml(page, t('documents.sharePdf'));
  await page.evaluate(
    async ({ srcdoc, width, height }) => {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc, width, height });
      frame.style.cssText = 'position: fixed; top: 0; border: 0; transform-origin: 0 0';
      new ResizeObserver(() => {
        frame.style.scale = String(window.innerWidth / width);
      }).observe(document.body);
      document.body.append(frame);
      await new Promise((resolve) => frame.addEventListener('load', resolve));
    },
    { srcdoc: html, ...A4_SIZE },
  );
};

async function arrangePayment() {
  const setup = await createTenantWithRentDue();
  return { ...setup, path: `/payments/${setup.payment.id}` };
}

async function arrangeVoidedPayment() {
  const setup = await arrangePayment();
  await callApi(setup.account, 'POST', `${setup.path}/void`, { reason: 'Entered twice' });
  return setup;
}

async function arrangeCompletedExit() {
  const account = getDemoAccount('owner');
  const [notice] = await listItems<NoticeResponse>(account, '/notices?status=exited');
  return { account, propertyId: notice?.propertyId, path: `/notices/${notice?.id}` };
}

defineScenes([
  { name: 'document-receipt', arrange: arrangePayment, steps: showSharedDocument },
  { name: 'document-receipt-voided', arrange: arrangeVoidedPayment, steps: showSharedDocument },
  { name: 'document-exit-statement', arrange: arrangeCompletedExit, steps: showSharedDocument },
]);
