// Black on white with no filled areas, which survives a workshop's printer. Widths are shares of the page,
// so it suits A4 and Letter alike.
export const PAGE_STYLE = `
@page { margin: 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #555; } }
html { -webkit-text-size-adjust: none; }
body { margin: 0; color: #161616; font: 9pt/1.35 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
p, dl, dd, h1, h2, h3, figure { margin: 0; }
header { padding-bottom: 7pt; border-bottom: 2pt solid #b8892b; }
.brand { color: #7a5a12; font-size: 8pt; font-weight: 700; }
h1 { margin: 2pt 0; font-size: 20pt; line-height: 1.15; }
header p:last-child { font-size: 10pt; }
h2 { margin-top: 11pt; font-size: 12pt; break-after: avoid; }
h3 { color: #555; font-size: 7.5pt; font-weight: 400; }
dl { display: flex; flex-wrap: wrap; gap: 4pt 0; margin-top: 4pt; }
dl div { margin-right: 11pt; padding-left: 6pt; border-left: 1.5pt solid #b8892b; }
dt { color: #555; font-size: 7.5pt; }
dd, b { font-size: 11pt; font-weight: 700; white-space: nowrap; }
b { margin-right: 4pt; }
.trends { display: grid; grid-template-columns: 1fr 1fr; gap: 7pt 18pt; margin-top: 9pt; }
svg { display: block; width: 100%; margin-top: 2pt; }
svg text { fill: #555; }
svg path { fill: none; }
.grid { stroke: #ddd; }
.first { stroke: #555; stroke-dasharray: 3 3; }
.line { stroke: #7a5a12; stroke-width: 2; stroke-linejoin: round; }
circle { fill: #7a5a12; }
.page { padding-bottom: 4pt; border-bottom: 1.5pt solid #b8892b; font-size: 8pt; font-weight: 700; break-before: page; }
table { width: 100%; margin-top: 2pt; border-collapse: collapse; font-size: 8.5pt; }
th, td { padding: 4pt 9pt 4pt 0; text-align: left; vertical-align: top; }
th:first-child { width: 76pt; }
th:last-child, td:last-child { padding-right: 0; }
th { color: #555; font-size: 7.5pt; line-height: 1.2; vertical-align: bottom; border-bottom: 1pt solid #161616; overflow-wrap: normal; }
.record { border-top: 0.5pt solid #ccc; }
td.figure, td.when { white-space: nowrap; }
.figure { text-align: right; }
td.note { padding-top: 0; color: #444; }
.aside { margin-top: 3pt; color: #555; font-size: 7.5pt; }
footer { margin-top: 12pt; color: #555; font-size: 7.5pt; }
`;
