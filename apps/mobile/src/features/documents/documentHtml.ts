import { t } from 'i18next';

import { lightPalette as colors } from '@/design-system/colors';
import { formatDate } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';
import { formatPaise } from '@/utils/money';

export interface AmountLine {
  label: string;
  paise: number;
}

/** Every string is plain text. `renderDocumentHtml` escapes it. */
export interface PrintableDocument {
  fileName: string;
  title: string;
  issuer: { name: string; city: string };
  warning?: string;
  /** A fact without a value is left out. */
  facts: { label: string; value: string | null }[];
  lines: AmountLine[];
  total: AmountLine;
}

const STYLESHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { padding: 48px; font: 15px/1.5 system-ui, sans-serif; color: ${colors.text};
    background: ${colors.surface}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 24px;
    padding-bottom: 16px; border-bottom: 3px solid ${colors.primary}; }
  h1 { font-size: 26px; line-height: 1.25; }
  h2 { flex: none; font-size: 18px; color: ${colors.info}; }
  header p, dt, thead, footer { font-size: 13px; color: ${colors.secondaryText}; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 24px; margin: 28px 0; }
  dd { font-weight: 600; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 12px; border-bottom: 1px solid ${colors.border}; }
  td + td { text-align: right; white-space: nowrap; }
  tfoot td { border: 0; font-size: 18px; font-weight: 700; background: ${colors.inset}; }
  footer { margin-top: 32px; }
  .warning { margin-top: 24px; padding: 12px 16px; border: 2px solid; border-radius: 8px;
    font-weight: 700; color: ${colors.danger}; background: ${colors.dangerSurface}; }
`;

/** The only place where text enters the markup. */
function renderText(tagName: string, text: string): string {
  const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tagName}>${escapedText}</${tagName}>`;
}

function renderRow(label: string, value: string): string {
  return `<tr>${renderText('td', label)}${renderText('td', value)}</tr>`;
}

function renderAmountLine({ label, paise }: AmountLine): string {
  return renderRow(label, formatPaise(paise));
}

export function renderDocumentHtml(document: PrintableDocument): string {
  const { title, issuer, warning, facts, lines, total } = document;
  const factElements = facts.map(({ label, value }) =>
    value ? `<div>${renderText('dt', label)}${renderText('dd', value)}</div>` : '',
  );
  return `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderText('title', title)}
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>
      <div>${renderText('h1', issuer.name)}${renderText('p', issuer.city)}</div>
      ${renderText('h2', title)}
    </header>
    ${warning ? `<div class="warning">${renderText('p', warning)}</div>` : ''}
    <dl>${factElements.join('')}</dl>
    <table>
      <thead>${renderRow(t('documents.description'), t('common.amount'))}</thead>
      <tbody>${lines.map(renderAmountLine).join('')}</tbody>
      <tfoot>${renderAmountLine(total)}</tfoot>
    </table>
    ${renderText('footer', t('documents.footer', { date: formatDate(getToday()) }))}
  </body>
</html>`;
}
