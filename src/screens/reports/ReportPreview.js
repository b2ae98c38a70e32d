import { useMemo } from 'react';
import { View } from 'react-native';
import TrendCard from '../../components/battery/TrendCard';
import Card from '../../components/layout/Card';
import PageList from '../../components/layout/PageList';
import Scroller from '../../components/layout/Scroller';
import AppText from '../../components/text/AppText';
import FigureGrid from '../../components/text/FigureGrid';
import { filledTables, subtitleText } from '../../logic/reports/report';
import RecordCard from './RecordCard';

function SectionOpening({ title, summary, lines, totals }) {
  return (
    <View style={{ gap: 10, paddingTop: 12 }}>
      <AppText role="heading" aria-level={2} variant="action" tone="accentInk">
        {title}
      </AppText>
      {summary ? <AppText tone="inkSoft">{summary}</AppText> : null}
      {lines.map((line, i) => (
        <AppText key={i}>{line}</AppText>
      ))}
      {totals.length > 0 && (
        <Card>
          <FigureGrid figures={totals} minCellWidth={110} />
        </Card>
      )}
    </View>
  );
}

function TableTitle({ text }) {
  return (
    <AppText role="heading" aria-level={2} variant="eyebrow" tone="inkSoft" style={{ paddingTop: 20 }}>
      {text}
    </AppText>
  );
}

function Aside({ text }) {
  return (
    <AppText variant="note" tone="inkSoft">
      {text}
    </AppText>
  );
}

const textParts = (Part, text) => (text ? [{ Part, props: { text } }] : []);

const tableParts = ({ title, columns, records, note }) => [
  { Part: TableTitle, props: { text: title } },
  ...textParts(Aside, note),
  ...records.map((record) => ({ Part: RecordCard, props: { columns, record } })),
];

const sectionParts = (section) => [
  { Part: SectionOpening, props: section },
  ...section.trends.map((trend) => ({ Part: TrendCard, props: { trend } })),
  ...textParts(Aside, section.notes.join(' ')),
];

// One flat list, so that a report of years draws only the rows on the screen.
const partsOf = (report) => [
  ...report.sections.flatMap(sectionParts),
  ...filledTables(report).flatMap(tableParts),
];

const renderPart = ({ item: { Part, props } }) => <Part {...props} />;
const renderScroller = (props) => <Scroller {...props} />;

/** The same words and figures as the PDF. Its children go under the report's title. */
export default function ReportPreview({ report, children }) {
  const parts = useMemo(() => partsOf(report), [report]);
  const opening = (
    <Card>
      <View style={{ gap: 4 }}>
        <AppText variant="title">{report.title}</AppText>
        <AppText tone="inkSoft">{subtitleText(report)}</AppText>
      </View>
      {children}
    </Card>
  );
  return (
    <PageList
      data={parts}
      renderItem={renderPart}
      renderScrollComponent={renderScroller}
      ListHeaderComponent={opening}
      ListFooterComponent={<Aside text={report.caution} />}
      gap={10}
    />
  );
}
