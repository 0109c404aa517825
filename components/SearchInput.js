import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import InputFrame from './form/InputFrame';
import InputText from './form/InputText';
import Icon from './Icon';
import IconButton from './IconButton';

/** A shorter list of snakes to pick from needs no search. */
export const SEARCH_MIN_SNAKE_COUNT = 8;

export default function SearchInput({ value, onChange, autoFocus = false }) {
  const { t } = useTranslation();

  return (
    <InputFrame style={styles.frame}>
      <Icon name="search" size={18} color="textMuted" />
      <InputText
        role="searchbox"
        aria-label={t('common.search.label')}
        placeholder={t('common.search.placeholder')}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACING.lg, paddingRight: 0 },
});
