import { renderAsync } from '@resvg/resvg-js';

/** The server blocks sharp's SVG loader for the whole process, so illustrations are rendered with resvg. */
export async function renderSvg(svg: string): Promise<Buffer> {
  return (await renderAsync(svg, { font: { loadSystemFonts: false } })).asPng();
}
