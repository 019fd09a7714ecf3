import { useContext, useRef } from 'react';
import { Stack } from '../../components/frame/layout';
import { FieldScroller } from '../../components/frame/fieldScroller';

/**
 * A field with the results that it drives, in a Form or TableList. While the field is typed in, the
 * whole group is kept above the keyboard. Where it does not fit its top shows, so the field leads.
 */
export const FieldGroup = ({ children }) => {
    const group = useRef(null);
    const scroller = useContext(FieldScroller);
    const asOne = scroller && {
        ...scroller,
        markFocused: () => scroller.markFocused(group.current),
    };
    return (
        <Stack ref={group} collapsable={false}>
            <FieldScroller value={asOne}>{children}</FieldScroller>
        </Stack>
    );
};
