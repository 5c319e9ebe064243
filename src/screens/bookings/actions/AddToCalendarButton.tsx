import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import type { CalendarSource } from '../../../services/catalogue/calendar-event';
import { useAddToCalendar } from './useAddToCalendar';

interface AddToCalendarButtonProps {
  source: CalendarSource;
  variant: 'muted' | 'outline';
}

export function AddToCalendarButton({
  source,
  variant,
}: AddToCalendarButtonProps) {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar(source);
  const [isAdding, setIsAdding] = useState(false);

  async function handlePress() {
    setIsAdding(true);
    await addToCalendar();
    setIsAdding(false);
  }

  return (
    <Button
      variant={variant}
      isCompact
      icon={CalendarPlus}
      label={t('seminar.calendar.add')}
      isLoading={isAdding}
      onPress={handlePress}
    />
  );
}
