import ListRow from '../controls/ListRow';
import Card from '../layout/Card';

const CAUTIONS = [
  {
    icon: 'hand-left-outline',
    title: 'A support tool only',
    detail:
      'It is not a medical device, a safety system or a certified reversing alarm. Its sounds are advisory.',
  },
  {
    icon: 'analytics-outline',
    title: 'Readings can be wrong',
    detail:
      'GPS, altitude, speed, grade, weather, battery and other sensor readings may be inaccurate, late or missing.',
  },
  {
    icon: 'trail-sign-outline',
    title: 'You judge the way',
    detail:
      'No route is checked for wheelchair suitability, and nothing here guarantees access. Judge paths, traffic, surfaces and conditions yourself.',
  },
];

export default function Disclaimer() {
  return (
    <Card isDivided>
      {CAUTIONS.map((caution) => (
        <ListRow key={caution.title} {...caution} />
      ))}
    </Card>
  );
}
