import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { RootTagContext } from 'react-native';
import { followLinks } from '../../services/handsFree';

/** For the tabs. A link turns to Record, which shows what it did, but never closes a screen that lies over them. */
export function useHandsFreeLinks() {
  const navigation = useNavigation();
  const rootTag = useContext(RootTagContext);
  useEffect(
    () =>
      followLinks(rootTag, () => navigation.isFocused() && navigation.navigate('Tabs', { screen: 'Record' })),
    [navigation, rootTag],
  );
}
