import PDFDocument from 'pdfkit';

import type { TextStyleName } from './theme.ts';
import { FONT_PATHS, PAGE, PDF_PALETTE, TEXT_STYLES } from './theme.ts';

type TextBox = { x: number; y: number; width: number; align?: 'left' | 'center' | 'right' };

/** Noto Sans has no emoji, which would print as empty boxes. */
const EMOJI_PATTERN =
  /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\u200d|\ufe0f/gu;
const HEADING_HEIGHT = 48;

export function toPrintableText(text: string): string {
  return text.normalize().replace(EMOJI_PATTERN, '').replace(/\r\n?/g, '\n').replaceAll('\t', ' ').trim();
}

/** A PDF with the record's page size, text styles and section headings. `y` is the flow position. */
export class RecordDocument extends PDFDocument {
  constructor(title: string) {
    super({
      size: 'A4',
      margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: PAGE.bottomMargin },
      font: FONT_PATHS.regular,
      bufferPages: true,
      lang: 'en',
      info: { Title: title, Creator: 'Tendfold' },
    });
    for (const [name, path] of Object.entries(FONT_PATHS)) this.registerFont(name, path);
  }

  applyStyle(styleName: TextStyleName): this {
    const { font, size, color } = TEXT_STYLES[styleName];
    return this.font(font).fontSize(size).fillColor(color);
  }

  measureText(text: string, styleName: TextStyleName, width: number): number {
    return this.applyStyle(styleName).heightOfString(toPrintableText(text), { width });
  }

  /** Wraps within the box and continues on the next page. Leaves `y` below the last line. */
  drawText(text: string, styleName: TextStyleName, { x, y, ...options }: TextBox): void {
    this.applyStyle(styleName).text(toPrintableText(text), x, y, options);
  }

  drawRule(y: number, startX: number = PAGE.left): void {
    this.moveTo(startX, y)
      .lineTo(PAGE.left + PAGE.width, y)
      .lineWidth(0.75)
      .stroke(PDF_PALETTE.rule);
  }

  hasRoomFor(height: number): boolean {
    return this.y + height <= this.page.maxY();
  }

  /** Starts a new page unless the first `contentHeight` points of the section fit below the heading. */
  drawHeading(title: string, contentHeight: number): void {
    if (!this.hasRoomFor(HEADING_HEIGHT + contentHeight)) this.addPage();
    const y = this.y > PAGE.top ? this.y + 22 : this.y;
    this.roundedRect(PAGE.left, y + 3, 4, 14, 2).fill(PDF_PALETTE.action);
    this.drawText(title, 'heading', { x: PAGE.left + 12, y, width: PAGE.width - 12 });
    this.y += 6;
  }

  /** Call it last, when the page count is known. */
  drawFooters(text: string): void {
    const { count } = this.bufferedPageRange();
    for (let pageIndex = 0; pageIndex < count; pageIndex++) {
      this.switchToPage(pageIndex);
      const y = this.page.maxY() + 20;
      // A fixed height keeps text in the bottom margin from starting another page.
      const options = { height: 12, ellipsis: true };
      this.applyStyle('caption')
        .text(toPrintableText(text), PAGE.left, y, { ...options, width: PAGE.width - 80 })
        .text(`Page ${pageIndex + 1} of ${count}`, PAGE.left, y, {
          ...options,
          width: PAGE.width,
          align: 'right',
        });
    }
  }
}
