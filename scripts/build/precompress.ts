import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

// The two levels above this one take ten to twenty times as long, on every rebuild.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes `.br` and `.gz` copies for the backend to serve as they are. */
export async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{js,css,html,svg,ttf,wasm}', { cwd: folder, absolute: true });
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}
