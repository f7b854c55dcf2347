import type { ExportFiles, FileWriter } from '../../src/platform/interfaces';

const URI_PREFIX = 'memory:///';

export class MemoryExportFiles implements ExportFiles {
  /** The text of each finished file, by URI. */
  readonly contents = new Map<string, string>();

  async createFile(fileName: string): Promise<FileWriter> {
    const chunks: string[] = [];
    return {
      appendText: async (text) => {
        chunks.push(text);
      },
      close: async () => {
        const uri = URI_PREFIX + fileName;
        this.contents.set(uri, chunks.join(''));
        return uri;
      },
    };
  }

  async deleteAll(): Promise<void> {
    this.contents.clear();
  }

  readFile(uri: string): { fileName: string; content: string } {
    const content = this.contents.get(uri);
    if (content === undefined) throw new Error(`No finished file has the URI ${uri}.`);
    return { fileName: uri.slice(URI_PREFIX.length), content };
  }
}
