import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/constants/theme';

interface CardProps {
  children: ReactNode;
  className?: string;
  isSelected?: boolean;
}

export function Card({ children, className = '', isSelected = false }: CardProps): ReactElement {
  return (
    <View
      style={shadows.card}
      className={`rounded-card border ${isSelected ? 'border-primary bg-selectedSurface' : 'border-divider bg-surface'} ${className}`}
    >
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="mx-3 h-px bg-divider" />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
