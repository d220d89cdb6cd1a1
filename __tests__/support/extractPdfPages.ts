import { execFileSync } from 'node:child_process';

// PDF.js is an ES module with dynamic imports, which Jest's module registry cannot load, so it runs in a child process.
const EXTRACTION_SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { getDocumentProxy } from 'unpdf';

  // PDF.js reads the Iterator global when it loads, and Node 20 does not define it.
  globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

  const document = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pages.push({
      size: page.view.slice(2),
      text: items.map((item) => item.str + (item.hasEOL ? '\\n' : '')).join(''),
      maxTextX: Math.max(...items.filter((item) => item.str.trim()).map((item) => item.transform[4] + item.width)),
    });
  }
  process.stdout.write(JSON.stringify(pages));
`;

/** Returns `{size, text, maxTextX}` for each page of a `PdfFile`. Lengths are in PostScript points. */
export function extractPdfPages({ base64 }) {
  const options = { cwd: __dirname, input: Buffer.from(base64, 'base64'), encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', EXTRACTION_SCRIPT], options));
}
