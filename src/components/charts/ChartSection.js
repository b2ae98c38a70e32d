import Card from '../layout/Card';
import Section from '../layout/Section';
import AppText from '../text/AppText';
import LineChart from './LineChart';

/** A titled chart over its summary, or the text `missing` where there is no chart. */
export default function ChartSection({ title, chart, tone, missing }) {
  return (
    <Section title={title}>
      <Card style={{ gap: 10 }}>
        {chart && <LineChart title={title} chart={chart} tone={tone} />}
        <AppText variant="note" tone="inkSoft" aria-hidden={Boolean(chart)}>
          {chart ? `${chart.summary}.` : missing}
        </AppText>
      </Card>
    </Section>
  );
}
