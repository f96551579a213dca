/** Prints the sizes of the exported phone bundles, and fails if one contains development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './environment';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dist');
/** A source map names each module by its path from the repository's root. */
const ENTRY_MODULE = '/apps/mobile/index.tsx';
const DEVELOPMENT_MODULE = /^\/(dev\/|e2e\/|apps\/mobile\/(src\/testing\/|(src|app)\/.*\.test\.))/;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkModules(bundlePath: string): void {
  const { sources } = readExportedJson(`${bundlePath}.map`) as { sources: string[] };
  // Proves that `sources` has the path format that DEVELOPMENT_MODULE expects.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The source map of ${bundlePath} does not list ${ENTRY_MODULE}`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentModules.join(', ')}`);
  }
}

const { fileMetadata } = readExportedJson('metadata.json') as {
  fileMetadata: Record<string, PlatformExport>;
};
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  checkModules(bundle);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
