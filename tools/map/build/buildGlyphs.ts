import path from 'node:path';
import TinySDF from '@mapbox/tiny-sdf';
import { Canvas, GlobalFonts } from '@napi-rs/canvas';
import { PbfWriter } from 'pbf';
import { GLYPHS_ARCHIVE_NAME, MAP_FONTS } from '../../../src/services/map/basemap';
import { MAP_DIRECTORY, writeArchive, type ArchiveFiles } from '../archives';
import { GLYPH_RANGE_SIZE, hasGlyph } from '../labels';
import { getSourcePath } from './sourceFiles';

const CODE_POINT_COUNT = 0x10000;
/** MapLibre measures a glyph's top from the top of the line; TinySDF, from the baseline. */
const BASELINE_OFFSET = 26;
const FONT_DIRECTORY = path.join(__dirname, '../../../src/assets/fonts');

/** The Noto Sans variant that supplies the characters missing from each of the app's fonts. */
const FALLBACK_VARIANTS = {
  [MAP_FONTS.regular]: '400Regular',
  [MAP_FONTS.semiBold]: '600SemiBold',
};

// Field numbers of MapLibre's glyphs.proto.
const ROOT_FIELDS = { stack: 1 };
const STACK_FIELDS = { name: 1, range: 2, glyph: 3 };
const GLYPH_FIELDS = { id: 1, bitmap: 2, width: 3, height: 4, left: 5, top: 6, advance: 7 };

// TinySDF draws on an OffscreenCanvas, which Node.js does not have.
Object.assign(globalThis, { OffscreenCanvas: Canvas });

function createRasterizer(fontName: string, fallbackVariant: string): TinySDF {
  const fallbackName = `NotoSans_${fallbackVariant}`;
  GlobalFonts.registerFromPath(path.join(FONT_DIRECTORY, `${fontName}.ttf`), fontName);
  GlobalFonts.registerFromPath(
    getSourcePath(`@expo-google-fonts/noto-sans/${fallbackVariant}/${fallbackName}.ttf`),
    fallbackName,
  );
  return new TinySDF({ fontFamily: `"${fontName}", "${fallbackName}"` });
}

function writeGlyph(writer: PbfWriter, rasterizer: TinySDF, codePoint: number): void {
  const glyph = rasterizer.draw(String.fromCodePoint(codePoint));
  writer.writeVarintField(GLYPH_FIELDS.id, codePoint);
  if (glyph.glyphWidth > 0 && glyph.glyphHeight > 0) {
    writer.writeBytesField(GLYPH_FIELDS.bitmap, new Uint8Array(glyph.data));
  }
  writer.writeVarintField(GLYPH_FIELDS.width, glyph.glyphWidth);
  writer.writeVarintField(GLYPH_FIELDS.height, glyph.glyphHeight);
  writer.writeSVarintField(GLYPH_FIELDS.left, glyph.glyphLeft);
  writer.writeSVarintField(GLYPH_FIELDS.top, glyph.glyphTop - BASELINE_OFFSET);
  writer.writeVarintField(GLYPH_FIELDS.advance, Math.round(glyph.glyphAdvance));
}

function formatRange(start: number): string {
  return `${start}-${start + GLYPH_RANGE_SIZE - 1}`;
}

function encodeRange(fontName: string, rasterizer: TinySDF, start: number): Uint8Array {
  const writer = new PbfWriter();
  const writeStack = (): void => {
    writer.writeStringField(STACK_FIELDS.name, fontName);
    writer.writeStringField(STACK_FIELDS.range, formatRange(start));
    for (let codePoint = start; codePoint < start + GLYPH_RANGE_SIZE; codePoint++) {
      if (hasGlyph(String.fromCodePoint(codePoint))) {
        writer.writeMessage(
          STACK_FIELDS.glyph,
          () => writeGlyph(writer, rasterizer, codePoint),
          null,
        );
      }
    }
  };
  writer.writeMessage(ROOT_FIELDS.stack, writeStack, null);
  return writer.finish();
}

const files: ArchiveFiles = {};
for (const [fontName, fallbackVariant] of Object.entries(FALLBACK_VARIANTS)) {
  const rasterizer = createRasterizer(fontName, fallbackVariant);
  // Empty ranges are written too: MapLibre Native treats a missing range as an error.
  for (let start = 0; start < CODE_POINT_COUNT; start += GLYPH_RANGE_SIZE) {
    files[`${fontName}/${formatRange(start)}.pbf`] = encodeRange(fontName, rasterizer, start);
  }
}
writeArchive(MAP_DIRECTORY, GLYPHS_ARCHIVE_NAME, files);
console.log(`Wrote ${Object.keys(files).length} glyph ranges`);
