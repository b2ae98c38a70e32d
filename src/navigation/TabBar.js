import { Platform, StyleSheet, View } from 'react-native';
import Tappable from '../components/controls/Tappable';
import AppText from '../components/text/AppText';
import Icon from '../components/text/Icon';
import { useLook } from '../context/LookContext';

// iOS knows no tab role. To VoiceOver and Voice Control, tabs are buttons in a tab bar.
const ROLES = Platform.select({
  ios: { bar: { accessibilityRole: 'tabbar' }, tab: { role: 'button' } },
  default: { bar: { role: 'tablist' }, tab: { role: 'tab' } },
});

export default function TabBar({ state, navigation, insets, icons, isRail }) {
  const { colors } = useLook();
  const placement = isRail
    ? { borderRightWidth: 1, paddingLeft: insets.left, paddingTop: insets.top, paddingBottom: insets.bottom }
    : { borderTopWidth: 1, paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      style={[placement, { backgroundColor: colors.panel, borderColor: colors.hairline }]}
    >
      <View {...ROLES.bar} style={isRail ? styles.rail : styles.bar}>
        {state.routes.map(({ key, name }, i) => {
          const isCurrent = i === state.index;
          const tone = isCurrent ? 'accentInk' : 'inkSoft';
          return (
            <Tappable
              key={key}
              {...ROLES.tab}
              aria-label={name}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isRail && styles.railTab]}
            >
              {isCurrent && (
                <View
                  style={[isRail ? styles.railMark : styles.mark, { backgroundColor: colors.accentInk }]}
                />
              )}
              <Icon name={isCurrent ? icons[name] : `${icons[name]}-outline`} size={24} tone={tone} />
              <AppText variant="tab" tone={tone}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 60 },
  rail: { flex: 1, width: 80, justifyContent: 'center' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -4 },
  railTab: { maxHeight: 84 },
  mark: { position: 'absolute', top: 0, width: 32, height: 3, borderRadius: 2 },
  railMark: { position: 'absolute', right: 0, width: 3, height: 32, borderRadius: 2 },
});
