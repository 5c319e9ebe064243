import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/cards/Chip';
import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/text/Text';
import { parseAgenda } from '../../../services/catalogue/agenda';
import { spacing } from '../../../themes/metrics';

export function AgendaSection({ agendaText }: { agendaText: string }) {
  const { t } = useTranslation();
  const items = parseAgenda(agendaText);

  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('seminar.agenda')}>
      {items.map(({ day, time, text }, index) => {
        const label =
          day === undefined ? time : t('seminar.agendaDay', { day });
        return (
          <View key={index} accessible style={styles.item}>
            {label && <Chip label={label} />}
            <Text style={styles.text}>{text}</Text>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, paddingTop: 1 },
});
