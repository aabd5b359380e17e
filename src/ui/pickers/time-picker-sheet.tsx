import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { en, registerTranslation, TimePicker } from 'react-native-paper-dates';

import { createLocalTime, getTimeParts, type LocalTime } from '@/domain/dates/local-time';
import { useLocalization } from '@/i18n/localization-context';
import { Button, IconButton } from '@/ui/button';
import { layout } from '@/ui/layout';
import { ModalSheet, SheetBody } from '@/ui/modal-sheet';

interface TimePickerSheetProps {
  title: string;
  value: LocalTime;
  onSelect: (time: LocalTime) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

type TimePickerProps = ComponentProps<typeof TimePicker>;

const PICKER_LOCALE = 'app';

/** The library reads its labels from a registry. They come from the app's catalog, which has every language. */
function registerPickerLabels(i18n: I18n): void {
  registerTranslation(PICKER_LOCALE, {
    ...en,
    hour: i18n._(msg`Hour`),
    minute: i18n._(msg`Minute`),
    am: i18n._(msg({ message: 'AM', comment: 'Before noon on a 12-hour clock; at most 4 characters' })),
    pm: i18n._(msg({ message: 'PM', comment: 'After noon on a 12-hour clock; at most 4 characters' })),
  });
}

export function TimePickerSheet({ title, value, onSelect, onDismiss }: TimePickerSheetProps): ReactElement {
  const { t } = useLingui();
  const { i18n, preferences } = useLocalization();
  registerPickerLabels(i18n);
  const [time, setTime] = useState(getTimeParts(value));
  const [focusedPart, setFocusedPart] = useState<TimePickerProps['focused']>('hours');
  const [isTyping, setIsTyping] = useState(false);

  const changeTime: TimePickerProps['onChange'] = ({ hours, minutes, focused }) => {
    setTime({ hours, minutes });
    if (focused) setFocusedPart(focused);
  };
  const confirmTime = (): void => {
    // TimePicker reports the hour after 23 as 24.
    onSelect(createLocalTime(time.hours % 24, time.minutes));
    onDismiss();
  };

  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      <SheetBody>
        {/* A clock face and HH:mm read left to right in every language. */}
        <View style={[layout.center, { direction: 'ltr' }]}>
          <TimePicker
            {...time}
            locale={PICKER_LOCALE}
            use24HourClock={preferences.uses24HourClock}
            inputType={isTyping ? 'keyboard' : 'picker'}
            focused={focusedPart}
            onFocusInput={setFocusedPart}
            onChange={changeTime}
          />
        </View>
        <View style={layout.row}>
          <IconButton
            icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
            label={isTyping ? t`Use the clock` : t`Type the time`}
            onPress={() => setIsTyping(!isTyping)}
          />
          <Button size="large" label={t`Done`} onPress={confirmTime} style={layout.fill} />
        </View>
      </SheetBody>
    </ModalSheet>
  );
}
