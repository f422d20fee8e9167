import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateField } from '@/app/screens/cart/DateField';
import { SupplierField } from '@/app/screens/cart/SupplierField';
import { ListCard } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { InlineField } from '@/components/form/InlineField';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FULFILLMENTS } from '@/constants/delivery';
import { validateHeaderText } from '@/domain/cart/composeRules';
import { suggestDestinations } from '@/domain/cart/suggestions';
import type { FieldError } from '@/domain/text/fieldError';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { selectDelivery, selectRecentSites } from '@/redux/selectors/cartSelectors';
import { chooseRecentSite, setFulfillment, setHeaderText } from '@/redux/slices/cartSlice';

/** The footer lists the empty fields; they are not marked as errors while the user fills the form. */
function omitRequiredError(error: FieldError | undefined): FieldError | undefined {
  return error?.kind === 'required' ? undefined : error;
}

export function DeliverySection(): ReactElement {
  const { cart: text } = useText();
  const dispatch = useAppDispatch();
  const today = useToday();
  const header = useAppSelector((state) => state.cart.header);
  const delivery = useAppSelector((state) => selectDelivery(state, today));
  const recentSites = useAppSelector(selectRecentSites);
  const destinationHistory = useAppSelector((state) => state.settings.destinationHistory);
  const errors = validateHeaderText(header, delivery);
  const destinations = suggestDestinations(destinationHistory, header.destination).filter(
    (destination) => destination !== delivery.destination,
  );

  return (
    <View className="gap-2">
      <SectionLabel label={text.deliverySection} />
      <ListCard>
        <View>
          <InlineField
            icon="business-outline"
            label={text.siteName}
            placeholder={text.siteNamePlaceholder}
            value={header.siteName}
            error={omitRequiredError(errors.siteName)}
            onChangeText={(siteName) =>
              dispatch(setHeaderText({ field: 'siteName', text: siteName }))
            }
          />
          {recentSites.length > 0 && (
            <ChipRow isInCard>
              {recentSites.map((site) => (
                <Chip
                  key={site.siteName}
                  icon="time-outline"
                  label={site.siteName}
                  isSelected={site.siteName === header.siteName}
                  onPress={() => dispatch(chooseRecentSite(site))}
                />
              ))}
            </ChipRow>
          )}
        </View>
        <SupplierField delivery={delivery} />
        <View>
          <View className="px-3 pt-3">
            <SegmentedControl
              values={FULFILLMENTS}
              labels={text.fulfillments}
              selectedValue={header.fulfillment ?? 'delivery'}
              onSelect={(fulfillment) => dispatch(setFulfillment(fulfillment))}
            />
          </View>
          <DateField delivery={delivery} today={today} />
        </View>
        {!delivery.isPickup && (
          <View>
            <InlineField
              icon="location-outline"
              label={text.destination}
              placeholder={text.destinationPlaceholder}
              value={delivery.destination}
              error={omitRequiredError(errors.destination)}
              onChangeText={(destination) =>
                dispatch(setHeaderText({ field: 'destination', text: destination }))
              }
            />
            {destinations.length > 0 && (
              <ChipRow isInCard>
                {destinations.map((destination) => (
                  <Chip
                    key={destination}
                    label={destination}
                    onPress={() =>
                      dispatch(setHeaderText({ field: 'destination', text: destination }))
                    }
                  />
                ))}
              </ChipRow>
            )}
          </View>
        )}
        <InlineField
          icon="chatbox-outline"
          label={text.note}
          placeholder={text.notePlaceholder}
          submitBehavior="newline"
          returnKeyType="default"
          value={header.note}
          error={errors.note}
          onChangeText={(note) => dispatch(setHeaderText({ field: 'note', text: note }))}
        />
      </ListCard>
    </View>
  );
}
