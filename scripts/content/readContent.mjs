import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {glob} from 'tinyglobby';

async function readJson(filePath) {
  const text = await readFile(filePath, 'utf8');
  try {
    // trim() also removes the byte order mark that some editors write.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON: ${error.message}`);
  }
}

/** Returns `{documentPath, fields}` for each `<collection>/<id>.json` in `contentDirectory`. */
export async function readContent(contentDirectory) {
  const relativePaths = await glob('*/*.json', {cwd: contentDirectory});
  return Promise.all(
    relativePaths.map(async (relativePath) => ({
      documentPath: relativePath.replace(/\.json$/, ''),
      fields: await readJson(path.join(contentDirectory, relativePath)),
    })),
  );
}
