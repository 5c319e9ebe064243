import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Touchable } from '../components/buttons/Touchable';
import { Icon, type IconGlyph } from '../components/text/Icon';
import { Text } from '../components/text/Text';
import { radii, spacing } from '../themes/metrics';
import { createThemedStyles } from '../themes/theme';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, IconGlyph> = {
  Search,
  Map: MapIcon,
  Watchlist: Bookmark,
  MySeminars: CalendarCheck,
  More: Ellipsis,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'success' : 'textSecondary';

        function selectTab() {
          // `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            // VoiceOver has no trait for the role `tab`.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon glyph={tabIcons[name]} color={color} size={21} />
            </View>
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  // Widths follow the labels, so that "Meine Seminare" fits at 320 pt.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  pill: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: 6 },
  selectedPill: { backgroundColor: colors.successBackground },
}));
