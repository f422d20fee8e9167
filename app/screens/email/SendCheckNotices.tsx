import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { OrderContent } from '@/domain/orders/order';
import {
  checkEmailBody,
  checkOrderContent,
  isCausedByCart,
  type SendCheck,
} from '@/domain/orders/sendChecks';
import { joinText } from '@/domain/text/joinText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import type { Translation } from '@/locales/translations';
import { selectItemFinder } from '@/redux/selectors/catalogSelectors';

function describeCheck(
  check: SendCheck,
  { preview: { checks: text }, units }: Translation,
): string {
  switch (check.kind) {
    case 'aboveAverage':
      return text.formatAboveAverage(
        units.formatQuantity(check.line.qty, check.line.unit),
        units.formatQuantity(check.averageQuantity, check.line.unit),
      );
    case 'largeFirstOrder':
      return text.formatLargeFirstOrder(units.formatQuantity(check.line.qty, check.line.unit));
    default:
      return text[check.kind];
  }
}

export function SendCheckNotices({
  content,
  body,
}: {
  content: OrderContent;
  body: string;
}): ReactElement {
  const text = useText();
  const navigation = useNavigation();
  const orders = useAppSelector((state) => state.orders);
  const findItem = useAppSelector((state) => selectItemFinder(state, 'en'));
  const [openedAt] = useState(() => new Date());
  // This order, once confirmed, must not be reported as its own repeat while the screen closes.
  const contentChecks = useMemo(() => {
    const timestamp = openedAt.toISOString();
    const earlierOrders = orders.filter((order) => order.createdAt <= timestamp);
    return checkOrderContent(content, earlierOrders, findItem, openedAt);
  }, [content, orders, findItem, openedAt]);

  function showInCart({ line }: SendCheck): void {
    const params = { highlight: { itemId: line?.itemId } };
    navigation.navigate('Tabs', { screen: 'Cart', params }, { pop: true });
  }

  return (
    <>
      {[...contentChecks, ...checkEmailBody(body, content.lines)].map((check) => (
        <Notice
          key={`${check.kind}/${check.line?.itemId}`}
          title={
            check.line && joinText([...new Set([check.line.partNumber, check.line.name])], ' ')
          }
          message={describeCheck(check, text)}
          action={
            isCausedByCart(check, content)
              ? { label: text.preview.checks.review, onPress: () => showInCart(check) }
              : undefined
          }
        />
      ))}
    </>
  );
}
