import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { SheetData } from 'read-excel-file/node';

const READER_PATH = createRequire(import.meta.url).resolve('read-excel-file/node');

// Inline JavaScript, because a worker thread cannot load TypeScript under tsx or Vitest.
const WORKER_SCRIPT = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { readSheet } = require(workerData.readerPath);
  readSheet(Buffer.from(workerData.workbook)).then((rows) => parentPort.postMessage(rows));
`;

/** Reads the first sheet. On the main thread, the nutrient workbook stalls requests for 1 s. */
export function readSheetInWorker(workbook: Buffer): Promise<SheetData> {
  return new Promise((resolve, reject) => {
    new Worker(WORKER_SCRIPT, {
      eval: true,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 },
      workerData: { readerPath: READER_PATH, workbook },
    })
      .once('message', resolve)
      .once('error', reject)
      .once('exit', (code) => reject(new Error(`sheet worker exited with code ${code}`)));
  });
}
