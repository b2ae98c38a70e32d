// Black on white with no filled areas, which survives a workshop's printer. Widths are shares of the page,
// so it suits A4 and Letter alike.
export const PAGE_STYLE = `
@page { margin: 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #555; } }
html { -webkit-text-size-adjust: none; }
body { margin: 0; color: #161616; font: 9pt/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; font-variant-numeric: tabular-nums; }
p, dl, dd, h1, h2, h3 { margin: 0; }
header { padding-bottom: 10pt; border-bottom: 2pt solid #b8892b; }
.brand { color: #7a5a12; font-size: 8pt; font-weight: 700; }
h1 { margin: 3pt 0; font-size: 22pt; line-height: 1.15; overflow-wrap: anywhere; }
header p:last-child { font-size: 10.5pt; }
h2 { margin-top: 22pt; font-size: 14pt; }
h3 { margin-top: 14pt; font-size: 10pt; }
h2, h3, .summary, dl { break-after: avoid; }
dl { display: flex; flex-wrap: wrap; gap: 6pt 0; margin: 8pt 0 4pt; break-inside: avoid; }
dl div { margin-right: 14pt; padding-left: 7pt; border-left: 1.5pt solid #b8892b; }
dt { color: #555; font-size: 7.5pt; }
dd { font-size: 12pt; font-weight: 700; white-space: nowrap; }
table { width: 100%; margin-top: 5pt; border-collapse: collapse; font-size: 8.5pt; }
th, td { padding: 4pt 9pt 4pt 0; text-align: left; vertical-align: top; }
th:first-child { width: 76pt; }
th:last-child, td:last-child { padding-right: 0; }
th { color: #555; font-size: 7.5pt; line-height: 1.2; vertical-align: bottom; border-bottom: 1pt solid #161616; }
tbody { border-bottom: 0.5pt solid #ccc; break-inside: avoid; }
td { overflow-wrap: anywhere; }
td.figure, td.when { white-space: nowrap; }
.figure { text-align: right; }
td.note { padding-top: 0; color: #444; white-space: pre-wrap; }
.aside { margin-top: 5pt; color: #555; font-size: 8pt; }
footer { margin-top: 24pt; color: #555; font-size: 7.5pt; }
`;
