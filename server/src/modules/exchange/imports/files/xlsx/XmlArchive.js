import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import sax from 'sax';
import yauzl from 'yauzl';

const removePrefix = name => name.slice(name.indexOf(':') + 1);

/** The XML files of a ZIP archive. */
export default class XmlArchive {
  entriesByPath = new Map();

  /**
   * Throws WORKBOOK_TOO_LARGE for the declared sizes, before anything is inflated. yauzl fails as
   * soon as an entry exceeds its declared size.
   */
  static async fromBuffer(content) {
    const archive = new XmlArchive();
    archive.zipFile = await yauzl.fromBufferPromise(content);
    let byteCount = 0;
    for await (const entry of archive.zipFile.eachEntry()) {
      byteCount += entry.uncompressedSize;
      if (byteCount > MAX_IMPORT_BYTES) {
        throw createImportError('WORKBOOK_TOO_LARGE');
      }
      archive.entriesByPath.set(`/${entry.fileName.toLowerCase()}`, entry);
    }
    return archive;
  }

  hasFile(path) {
    return this.entriesByPath.has(path.toLowerCase());
  }

  /**
   * Streams the file at the absolute `path` to `onOpenTag(name, attributes)`, `onText(text)` and
   * `onCloseTag(name)`, until it ends or `isDone()`. Names have no namespace prefix.
   */
  async parseFile(path, {onOpenTag, onText, onCloseTag, isDone}) {
    const parser = Object.assign(sax.parser(true), {
      onopentag: tag => onOpenTag(removePrefix(tag.name), tag.attributes),
      onclosetag: name => onCloseTag?.(removePrefix(name)),
      ontext: onText,
      oncdata: onText,
      onerror(error) {
        throw error;
      },
    });
    const stream = await this.zipFile.openReadStreamPromise(
      this.entriesByPath.get(path.toLowerCase()),
    );
    for await (const text of stream.setEncoding('utf8')) {
      parser.write(text);
      if (isDone?.()) {
        return;
      }
    }
    parser.close();
  }
}
