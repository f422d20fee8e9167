import type { TimeOfDay } from '@/constants/delivery';
import type { Unit } from '@/constants/units';
import { dates } from '@/locales/en/dates';
import { units } from '@/locales/en/units';

/** Text of the order email. It must not contain `=` or `&`, at which some mail apps cut the body. */
export const email = {
  defaultWording: {
    greeting: 'Please supply the following materials.',
    closing: 'Thank you.',
    honorific: '-san',
  },
  teamSalutation: 'Dear sales team,',
  formatSalutation: (name: string): string => `Dear ${name},`,
  formatSite: (siteName: string): string => `Site: ${siteName}`,
  formatLongDate: (localDate: string, date: Date): string =>
    `${localDate} (${dates.formatWeekday(date)})`,
  fulfillments: {
    delivery: {
      formatSubject: (siteName: string, date: string): string =>
        `[Order] ${siteName} / delivery ${date}`,
      formatDate: (date: string): string => `Delivery date: ${date}`,
      formatTime: (time: string): string => `Delivery time: ${time}`,
      formatDestination: (destination: string): string => `Deliver to: ${destination}`,
    },
    pickup: {
      formatSubject: (siteName: string, date: string): string =>
        `[Order] ${siteName} / pick-up ${date}`,
      formatDate: (date: string): string => `Pick-up date: ${date}`,
      formatTime: (time: string): string => `Pick-up time: ${time}`,
      formatDestination: (): string => 'We will pick up at your counter.',
    },
  },
  timesOfDay: {
    firstThing: 'first thing in the morning',
    morning: 'morning',
    afternoon: 'afternoon',
    asap: 'as soon as possible',
  } satisfies Record<TimeOfDay, string>,
  formatItemsHeading: (count: number): string => `Items (${count}):`,
  formatQuantity: (quantity: number, unit: Unit): string =>
    unit === 'm' || unit === 'pcs'
      ? `${quantity}${unit}`
      : `${quantity} ${units.formatUnit(unit, quantity)}`,
  formatMaker: (maker: string): string => `Maker: ${maker}`,
  formatCuts: (cuts: string): string => `Cuts: ${cuts}`,
  formatPhone: (phone: string): string => `Tel: ${phone}`,
  formatResendSubject: (subject: string): string => `[Resend] ${subject}`,
};
