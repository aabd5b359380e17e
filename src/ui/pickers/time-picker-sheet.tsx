import { useLingui } from '@lingui/react/macro';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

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

export function TimePickerSheet({ title, value, onSelect, onDismiss }: TimePickerSheetProps): ReactElement {
  const { t } = useLingui();
  const { preferences } = useLocalization();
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
        <View style={layout.center}>
          <TimePicker
            {...time}
            locale="en"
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
