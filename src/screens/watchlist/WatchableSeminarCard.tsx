import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { SeminarCard } from '../../components/cards/SeminarCard';
import { useLiveSeminar } from '../../hooks/useLiveSeminar';
import { useAppDispatch } from '../../redux/hooks';
import { seminarsReceived } from '../../redux/slices/seminar-summaries-slice';
import type { SeminarSummary } from '../../services/api/types';
import { isOver } from '../../services/catalogue/availability';
import { WatchlistButton } from './WatchlistButton';

interface WatchableSeminarCardProps {
  seminar: SeminarSummary;
  ignoresPress?: boolean;
}

/** A live card with a bookmark, which opens its seminar. */
export const WatchableSeminarCard = memo(function WatchableSeminarCardContent({
  seminar: listedSeminar,
  ignoresPress = false,
}: WatchableSeminarCardProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const seminar = useLiveSeminar(listedSeminar);

  function openSeminar() {
    if (ignoresPress) {
      return;
    }
    // The bounded cache may have dropped the summary that the seminar page starts from.
    dispatch(seminarsReceived([seminar]));
    navigation.navigate('SeminarDetail', { seminarId: seminar.id });
  }

  return (
    <SeminarCard
      seminar={seminar}
      onPress={openSeminar}
      isGreyedOut={isOver(seminar)}
      accessory={<WatchlistButton seminar={seminar} variant="plain" />}
    />
  );
});
