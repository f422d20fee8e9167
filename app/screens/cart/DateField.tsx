import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DatePickerSheet } from '@/app/screens/cart/DatePickerSheet';
import { PickerField } from '@/app/screens/cart/PickerField';
import { Chip, ChipGroup, ChipRow } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { TIMES_OF_DAY } from '@/constants/delivery';
import type { Delivery } from '@/domain/cart/resolveDelivery';
import { addDays, parseLocalDate } from '@/domain/dates/localDate';
import { joinText } from '@/domain/text/joinText';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { acceptPastDate, setDeliveryDate, toggleTimeOfDay } from '@/redux/slices/cartSlice';

export function DateField({
  delivery,
  today,
}: {
  delivery: Delivery;
  today: string;
}): ReactElement {
  const { cart: text, dates } = useText();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheet();
  const timeOfDay = useAppSelector((state) => state.cart.header.timeOfDay);
  const isPastDateAccepted = useAppSelector(
    (state) => state.cart.header.acceptedPastDate === delivery.date,
  );

  const nearDates = [
    { label: dates.today, date: today },
    { label: dates.tomorrow, date: addDays(today, 1) },
  ];
  const nearDateLabel = nearDates.find(({ date }) => date === delivery.date)?.label;
  const formatDate = nearDateLabel ? dates.formatShortDate : dates.formatFullDate;

  return (
    <View>
      <PickerField
        icon="calendar-outline"
        label={text.dateLabels[delivery.isPickup ? 'pickup' : 'delivery']}
        value={joinText([nearDateLabel, formatDate(parseLocalDate(delivery.date))], ' · ')}
        onPress={() => showSheet(<DatePickerSheet localDate={delivery.date} />)}
      />
      {delivery.isDateInPast && (
        <View className="px-3 pb-1.5">
          <Notice
            message={text.pastDateWarning}
            action={
              isPastDateAccepted
                ? undefined
                : { label: text.useAnyway, onPress: () => dispatch(acceptPastDate(delivery.date)) }
            }
          />
        </View>
      )}
      <View className="pl-[46px] pr-2">
        <ChipGroup>
          {nearDates.map(({ label, date }) => (
            <Chip
              key={label}
              label={label}
              isSelected={date === delivery.date}
              onPress={() => dispatch(setDeliveryDate(date))}
            />
          ))}
        </ChipGroup>
      </View>
      <ChipRow isInCard>
        {TIMES_OF_DAY.map((time) => (
          <Chip
            key={time}
            label={text.timesOfDay[time]}
            isSelected={time === timeOfDay}
            onPress={() => dispatch(toggleTimeOfDay(time))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
