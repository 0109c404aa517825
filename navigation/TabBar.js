import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { TAB_ROLE } from '../components/tabRole';
import Touchable from '../components/Touchable';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';

const TAB_ICONS = { Overview: 'home', Guides: 'book', Settings: 'settings' };

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const colors = useColors();

  function renderTab({ key, name }, index) {
    const isActive = index === state.index;
    const color = isActive ? 'onBrand' : 'onBrandMuted';

    function openTab() {
      // A list scrolls to its top when its own tab is pressed again.
      navigation.emit({
        type: 'tabPress',
        target: key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    }

    return (
      <Touchable
        key={key}
        role={TAB_ROLE}
        aria-selected={isActive}
        onPress={openTab}
        style={styles.tab}
      >
        <View
          style={[
            styles.indicator,
            isActive && { backgroundColor: colors.onBrand },
          ]}
        />
        <Icon
          name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        <AppText
          variant={isActive ? 'chip' : 'caption'}
          color={color}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t(`common.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.brand },
      ]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  indicator: { width: 32, height: 3, marginBottom: 2, borderRadius: 2 },
});
