/** Fails if an exported phone bundle is too large or contains development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './environment';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dist');
/** A source map names each module by its path from the repository's root. */
const ENTRY_MODULE = '/apps/mobile/index.tsx';
const DEVELOPMENT_MODULE = /^\/(dev\/|e2e\/|apps\/mobile\/(src\/testing\/|(src|app)\/.*\.test\.))/;
const MAX_BYTECODE_MEGABYTES = 8;
const MAX_ASSET_MEGABYTES = 3;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function checkTotalSize(name: string, filePaths: string[], maxMegabytes: number): void {
  const byteCount = [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size)
    .reduce((total, size) => total + size, 0);
  const megabytes = byteCount / 1e6;
  console.log(`${name}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > maxMegabytes) {
    throw new Error(`The size of the ${name} exceeds the limit of ${maxMegabytes} MB`);
  }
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
  const assetPaths = assets.map((asset) => asset.path);
  checkTotalSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MEGABYTES);
  checkTotalSize(`${platform} assets`, assetPaths, MAX_ASSET_MEGABYTES);
}
