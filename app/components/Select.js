import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { createSearch } from '../utils/search';
import Button from './Button';
import CheckRow from './CheckRow';
import Dialog from './Dialog';
import { FieldError } from './Fact';
import Icon from './Icon';
import Input from './Input';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';
import UserText from './UserText';

const MAX_LISTED = 7;

function OptionList({ options, value, onChoose, searchLabel, emptyText }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length > MAX_LISTED;
  const find = useMemo(
    () => createSearch(options, ({ label, keywords = '' }) => `${label}|${keywords}`),
    [options],
  );
  const matches = find(search);
  return (
    <>
      {isLong && (
        <Input
          testID="option-search"
          label={searchLabel ?? t('common.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup">
        {matches.slice(0, MAX_LISTED).map((option) => (
          <CheckRow
            key={option.value}
            role="radio"
            testID={`option-${option.value}`}
            label={option.label}
            hint={option.hint}
            value={option.value === value}
            onChange={() => onChoose(option.value)}
          />
        ))}
      </View>
      {matches.length > MAX_LISTED && <Text tone="muted">{t('common.searchForMore')}</Text>}
      {matches.length === 0 && <Text tone="muted">{options.length ? t('common.noMatches') : emptyText}</Text>}
    </>
  );
}

/** One of many or long options, chosen in a dialog: `options` is [{ value, label, hint, keywords }]. */
export default function Select({
  label,
  options,
  value,
  onChange,
  placeholder,
  errorText,
  trailing,
  testID,
  ...listProps
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');

  function choose(newValue) {
    setOpen(false);
    onChange(newValue);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Row gap={SPACE.xs}>
        <Touchable
          testID={testID}
          aria-label={`${label}: ${shown}`}
          onPress={() => setOpen(true)}
          style={[
            styles.box,
            { backgroundColor: colors.background, borderColor: errorText ? colors.warning : colors.outline },
          ]}
        >
          <UserText tone={chosen ? 'plain' : 'muted'} style={styles.value}>
            {shown}
          </UserText>
          <Icon name="chevron-down" tone="muted" />
        </Touchable>
        {trailing}
      </Row>
      {errorText ? <FieldError>{errorText}</FieldError> : null}
      <Dialog visible={isOpen} title={label} onDismiss={() => setOpen(false)}>
        <OptionList options={options} value={value} onChoose={choose} {...listProps} />
        <Button kind="text" label={t('common.cancel')} onPress={() => setOpen(false)} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
