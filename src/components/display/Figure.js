import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { color, font } from '../../constants/theme';
import { DIRECTION_MARKS } from '../../utils/direction';
import { Slot, Slots } from '../Slot';

// Figures change with every key, so each of their few looks is compiled once.
const lookOf = weakMapMemoize(
    (fontSize, size, tone) =>
        StyleSheet.create({
            look: {
                fontFamily: font.bold,
                fontVariant: ['tabular-nums'],
                fontSize,
                lineHeight: size * 1.3,
                color: color[tone],
            },
        }).look,
);

/** The smallest that a sum should be drawn. A layout with less room for it has to give way. */
export const LEAST_SIZE = 12;

// Space Grotesk Bold's widths in ems, rounded up.
export const emsOf = (text) => {
    const narrow = text.match(/[\s.,'’]/g)?.length ?? 0;
    return narrow * 0.31 + (text.replace(DIRECTION_MARKS, '').length - narrow) * 0.64;
};

/**
 * A sum or date in tabular digits, from `children` or a named `slot`. Given its `room`, it shrinks
 * to fit: it is never cut off.
 */
export const Figure = memo(function Figure({ children, slot, size = 15, room, tone = 'text' }) {
    const text = slot ? use(Slots)[slot] : children;
    const fontSize = room ? Math.min(size, Math.floor((2 * room) / emsOf(text)) / 2) : size;
    const content = slot && <Slot name={slot} />;
    return <Text style={lookOf(fontSize, size, tone)}>{content ?? children}</Text>;
});
