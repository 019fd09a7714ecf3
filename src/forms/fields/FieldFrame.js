import { useContext, useEffect, useRef } from 'react';
import { color, font, radius } from '../../constants/theme';
import { Lines } from '../../components/frame/layout';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { Caption } from '../../components/display/text';
import { FieldScroller } from '../../components/frame/fieldScroller';
import { SharesLine } from './Pair';

export const INPUT_PADDING = 12;

export const inputLook = (error, focused) => ({
    minHeight: 48,
    paddingLeft: INPUT_PADDING,
    paddingRight: INPUT_PADDING,
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: radius.control,
    borderColor: error ? color.cost : focused ? color.highlight : color.outline,
    backgroundColor: color.surface,
    color: color.text,
    fontFamily: font.medium,
    fontSize: 17,
});

const SHARE = { flex: 1, minWidth: 0 };

/** A field's label, its error or hint, and any control `below` that. It tells the form where to scroll. */
export const FieldFrame = ({ label, error, hint, below, focused, children }) => {
    const frame = useRef(null);
    const form = useContext(FieldScroller);
    const sharesLine = useContext(SharesLine);
    useEffect(() => (focused ? form?.markFocused(frame.current) : undefined), [focused, form]);
    useEffect(() => (error ? form?.markInvalid(frame.current) : undefined), [error, form]);
    return (
        <Lines ref={frame} collapsable={false} style={sharesLine && SHARE}>
            <Caption aria-hidden>{label}</Caption>
            {children}
            {error ? <ErrorLine>{error}</ErrorLine> : hint ? <Caption>{hint}</Caption> : null}
            {below}
        </Lines>
    );
};
