import { useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Caption, Strong } from '../../components/display/text';
import { Fill, Row, Wrap } from '../../components/frame/layout';
import { space } from '../../constants/theme';
import { paidLines } from './accountLines';
import { BalanceLines } from './BalanceLines';

/** What one year or one debt has been paid. A tap shows how its balance moved. */
export const AccountRow = ({ title, account, endLabel, money }) => {
    const [open, setOpen] = useState(false);
    return (
        <View style={{ gap: space.sm }}>
            <Touchable testID="account" aria-expanded={open} onPress={() => setOpen(!open)}>
                <Row>
                    <Fill>
                        <Strong>{title}</Strong>
                        <Wrap style={{ columnGap: 12, rowGap: 0 }}>
                            {paidLines(account, money).map(([label, text]) => (
                                <Caption key={label}>{`${label} ${text}`}</Caption>
                            ))}
                        </Wrap>
                    </Fill>
                    <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
                </Row>
            </Touchable>
            {open && <BalanceLines account={account} endLabel={endLabel} money={money} />}
        </View>
    );
};
