import { FlatList } from 'react-native';
import { pageBody } from './Page';

/** A long list as a page's body. No tap is taken while a batch of rows is drawn, so batches are small. */
export default function PageList({ gap = 12, ...props }) {
  return (
    <FlatList
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={[pageBody, { gap }]}
      {...props}
    />
  );
}
