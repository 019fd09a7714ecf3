import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, Text } from 'react-native';
import { color, font } from '../../constants/theme';
import { DIRECTION_MARKS } from '../../utils/direction';

// Figures change on every key and drag, and a style that is made once is the cheapest to draw.
const digitsOf = weakMapMemoize(
    (fontSize, lineHeight, tone) =>
        StyleSheet.create({
            digits: {
                fontFamily: font.bold,
                fontVariant: ['tabular-nums'],
                fontSize,
                lineHeight,
                color: color[tone],
            },
        }).digits,
);

/** The smallest that a sum should be drawn. A layout with less room for it has to give way. */
export const LEAST_SIZE = 12;

// Space Grotesk Bold's widths in ems, rounded up.
export const emsOf = (text) => {
    const narrow = text.match(/[\s.,'’]/g)?.length ?? 0;
    return narrow * 0.31 + (text.replace(DIRECTION_MARKS, '').length - narrow) * 0.64;
};

/** A sum or date in tabular digits. Given its `room`, it shrinks to fit: it is never cut off. */
export const Figure = ({ children, size = 15, room, tone = 'text', style }) => {
    const fontSize = room ? Math.min(size, Math.floor((2 * room) / emsOf(children)) / 2) : size;
    return <Text style={[digitsOf(fontSize, size * 1.3, tone), style]}>{children}</Text>;
};
