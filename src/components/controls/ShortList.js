import { useState } from 'react';
import { Button } from './Button';

const SHORTENED = 5;

/** A household's few items in full. Of a longer list, the first five until the rest are asked for. */
export const ShortList = ({ items, noun, whole = 8, children: render }) => {
    const [expanded, setExpanded] = useState(false);
    const long = items.length > whole;
    return (
        <>
            {(long && !expanded ? items.slice(0, SHORTENED) : items).map(render)}
            {long && (
                <Button
                    kind="quiet"
                    label={expanded ? `Show fewer ${noun}` : `Show all ${items.length} ${noun}`}
                    onPress={() => setExpanded(!expanded)}
                />
            )}
        </>
    );
};
