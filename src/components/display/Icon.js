import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { color } from '../../constants/theme';

/** Decoration only: its meaning is always in text or a label nearby. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'accent' }) {
    return <Ionicons name={name} size={size} color={color[tone]} aria-hidden />;
});
