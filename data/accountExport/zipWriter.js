import {strToU8, Zip, ZipDeflate} from 'fflate';

/** Returns a ZIP archive that passes each chunk to `file.append`, so that it holds none in memory. */
export function createZipWriter(file) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of chunks.splice(0)) {
      await file.append(chunk);
    }
  }

  return {
    /** `writeContent` receives a function that appends text or bytes. Add one entry at a time. */
    async addEntry({path, isCompressed = true}, writeContent) {
      // Some readers reject a streamed entry that is stored, so level 0 replaces ZipPassThrough.
      const entry = new ZipDeflate(path, {level: isCompressed ? 3 : 0});
      zip.add(entry);
      await writeContent((content) => {
        entry.push(typeof content === 'string' ? strToU8(content) : content);
        return flushChunks();
      });
      entry.push(new Uint8Array(0), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
