import { COLORS_BY_SCHEME } from '../theme';

export const PAGE_MARGIN_PT = 48;

const colors = COLORS_BY_SCHEME.light;

/** Uses the phone's own font, which has ë and ç, and no backgrounds, which printers may omit. */
export const CV_DOCUMENT_STYLE = `
@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colors.text};
  font: 10.5pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
}

header { display: flex; align-items: center; gap: 20pt; padding-bottom: 16pt; }
header div { flex: 1; }
header img { width: 84pt; height: 84pt; border-radius: 50%; object-fit: cover; }
h1 { margin-top: 2pt; font-size: 28pt; line-height: 1.2; letter-spacing: -0.5pt; }
h1.small { font-size: 19pt; }
.headline { margin-top: 4pt; color: ${colors.textMuted}; font-size: 11.5pt; }

dl { display: flex; gap: 40pt; padding-top: 14pt; border-top: 2pt solid ${colors.accent}; }
dt { color: ${colors.textMuted}; font-size: 9pt; }
dd { font-size: 11.5pt; font-weight: 600; }

h2, .overline {
  color: ${colors.accent};
  font-size: 9.5pt;
  font-weight: 700;
  letter-spacing: 0.8pt;
  text-transform: uppercase;
}
h2 { padding-bottom: 5pt; border-bottom: 0.75pt solid ${colors.border}; break-after: avoid; }
section { margin-top: 26pt; }
ul { list-style: none; }
li, .unbroken { break-inside: avoid; }

.entries li { display: flex; align-items: baseline; gap: 16pt; padding: 8pt 0; }
.entries li:not(:last-child) { border-bottom: 0.75pt dotted ${colors.border}; }
.entries li:last-child { padding-bottom: 0; }
.entries li > :first-child { flex: 1; }
h3 { font-size: 11.5pt; font-weight: 600; }
.detail { color: ${colors.textMuted}; }

.tags { padding-top: 5pt; }
.tags li {
  display: inline-block;
  margin: 6pt 6pt 0 0;
  padding: 3pt 10pt;
  border: 0.75pt solid ${colors.border};
  border-radius: 12pt;
}
`;
