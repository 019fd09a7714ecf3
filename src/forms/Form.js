import { useEffect, useRef, useState } from 'react';
import { styled } from 'styled-components/native';
import { space } from '../constants/theme';
import { createFieldScroller, FieldScroller } from '../components/frame/fieldScroller';
import { Button } from '../components/controls/Button';
import { ConfirmDialog } from '../components/frame/Dialog';
import { Footer } from '../components/frame/Footer';
import { Stack } from '../components/frame/layout';
import { ScrollWithCue } from '../components/frame/ScrollWithCue';
import { ErrorLine } from '../components/messages/ErrorLine';

const Fields = styled(Stack)`
    padding: ${space.md}px;
`;

/** The fields of a useSavingForm over a fixed Save. Both stay clear of the keyboard. */
export const Form = ({ form, summary, label = 'Save', onSubmit = form.submit, children }) => {
    const scrollView = useRef(null);
    const content = useRef(null);
    const [scroller] = useState(createFieldScroller);

    useEffect(() => scroller.attach(scrollView.current, content.current), [scroller]);
    useEffect(() => {
        if (form.refusals > 0) scroller.showFirstInvalid();
    }, [form.refusals, scroller]);

    return (
        <FieldScroller value={scroller}>
            <ScrollWithCue
                ref={scrollView}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={50}
                onScroll={scroller.onScroll}
                onLayout={scroller.onLayout}
            >
                <Fields ref={content} collapsable={false}>
                    {children}
                </Fields>
            </ScrollWithCue>
            <Footer>
                {form.saveError ? <ErrorLine>{form.saveError}</ErrorLine> : summary}
                <Button kind="primary" label={label} disabled={form.busy} onPress={onSubmit} />
            </Footer>
            {form.leaving && (
                <ConfirmDialog
                    title="Discard your changes?"
                    message="What you typed has not been saved."
                    action="Discard"
                    cancel="Keep editing"
                    {...form.leaving}
                />
            )}
        </FieldScroller>
    );
};
