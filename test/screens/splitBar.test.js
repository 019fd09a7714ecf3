import { render, screen } from '@testing-library/react-native';
import { SplitBar } from '../../src/components/display/bars';
import { moneyFormatter } from '../../src/utils/money';

test('with cents hidden, the split of 50 adds up to 50', () => {
    const money = moneyFormatter({ currencyCode: 'USD', currencySymbol: '$' }, true);
    render(
        <SplitBar row={{ principalPart: 4650, interestPart: 350, escrowPart: 0 }} money={money} />,
    );
    expect(screen.getByText('$47 (93%)')).toBeOnTheScreen();
    expect(screen.getByText('$3 (7%)')).toBeOnTheScreen();
});
