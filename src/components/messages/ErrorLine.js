import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../display/Icon';
import { Row } from '../frame/layout';
import { Caption } from '../display/text';

/** An error or warning. It is announced when it appears, unless it is a `standing` one. */
export const ErrorLine = ({ standing, children }) => {
    // Browsers announce the alert role. Phones have to be told.
    useEffect(() => {
        if (!standing) AccessibilityInfo.announceForAccessibility(children);
    }, [standing, children]);
    return (
        <Row>
            <Icon name="alert-circle" size={16} tone="cost" />
            <Caption role={standing ? undefined : 'alert'} $tone="cost">
                {children}
            </Caption>
        </Row>
    );
};
