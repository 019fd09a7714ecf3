import { ExtraSlider } from '../../components/controls/ExtraSlider';
import { LinkRow } from '../../components/controls/LinkRow';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption, Heading } from '../../components/display/text';
import { Card, Lines } from '../../components/frame/layout';
import { color, radius, space } from '../../constants/theme';
import { biweeklyExtra, MAX_EXTRA, projectDebt, savings, UNIT, usualPayment } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { FieldGroup } from '../../forms/fields/FieldGroup';
import { Pair } from '../../forms/fields/Pair';
import { extraText } from '../../forms/readers';
import { payoffLabel } from '../../utils/wording';
import { ApplyWhatIf, PlanVerdict, usePlanWhatIf } from './PlanWhatIf';

const Amount = ({ label, typed: { text, value, error, type }, money }) => (
    <AmountField
        label={label}
        placeholder="0"
        value={text}
        error={error && `${error}. The figures use ${money(value)}.`}
        onChange={type}
    />
);

const OwnFigures = ({ debt, extra, lumpSum, tone, money }) => {
    const onBills = projectDebt(debt);
    const projection = projectDebt(debt, extra, lumpSum);
    const saved = savings(projection, onBills);
    return (
        <Lines>
            <Caption>This debt alone, against paying only its bills:</Caption>
            <Stats>
                <Stat
                    label="Payoff date"
                    value={payoffLabel(projection)}
                    tone={projection.date ? 'text' : 'cost'}
                />
                {saved && <Stat label="Months saved" value={String(saved.months)} tone={tone} />}
                {saved && <Stat label="Interest saved" value={money(saved.interest)} tone={tone} />}
                {!saved && projection.date && (
                    <Stat label="Total interest" value={money(projection.totalInterest)} />
                )}
            </Stats>
        </Lines>
    );
};

const SHORTCUT = {
    paddingVertical: space.xs,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.control,
};

const Biweekly = ({ debt, chosen, money, onPress }) => (
    <LinkRow
        testID="biweekly"
        label="Half the bill every two weeks"
        hint={`A thirteenth payment of ${money.due(usualPayment(debt, null))} a year`}
        icon={chosen ? 'checkmark' : 'add'}
        style={SHORTCUT}
        onPress={onPress}
    />
);

/** `extra` and `lumpSum` are each a useAmount. */
export const WhatIf = ({ debt, extra, lumpSum, money }) => {
    const typeExtra = extra.type;
    const whatIf = usePlanWhatIf(debt, extra.value, lumpSum.value, money);
    const biweekly = biweeklyExtra(debt);
    const most = Math.ceil(Math.min(MAX_EXTRA, 2 * usualPayment(debt, null)) / UNIT);
    return (
        <Card>
            <Heading>What if you pay more?</Heading>
            <Biweekly
                debt={debt}
                chosen={extra.value > 0 && extra.value === biweekly}
                money={money}
                onPress={() => typeExtra(extraText(biweekly))}
            />
            <FieldGroup>
                <Pair>
                    <Amount label="Extra each month" typed={extra} money={money} />
                    <Amount label="Lump sum" typed={lumpSum} money={money} />
                </Pair>
                <ExtraSlider
                    value={Math.min(most, Math.round(extra.value / UNIT))}
                    most={most}
                    valueText={money(extra.value)}
                    onChange={(units) => typeExtra(extraText(units * UNIT))}
                />
                {whatIf.verdict && <PlanVerdict {...whatIf.verdict} />}
                <OwnFigures
                    debt={debt}
                    extra={extra.value}
                    lumpSum={lumpSum.value}
                    tone={whatIf.verdict?.tone === 'cost' ? 'text' : 'gain'}
                    money={money}
                />
            </FieldGroup>
            {debt.saved.leftOut ? (
                <Caption>
                    This debt is left out of your plan, so this money would come on top of it. To
                    make it your extra, bring the debt back in below.
                </Caption>
            ) : (
                <ApplyWhatIf
                    whatIf={whatIf}
                    money={money}
                    unreadable={Boolean(extra.error ?? lumpSum.error)}
                />
            )}
        </Card>
    );
};
