import { flushSync } from 'react-dom';

const KEY_EVENTS = ['keydown', 'keypress', 'textInput', 'input', 'keyup', 'selectionchange'];
const COMMANDS = ['Enter', 'Escape', 'Tab'];

const listeners = new WeakMap();
const unanswered = new Set();

const answer = () => {
    for (const input of unanswered) {
        unanswered.delete(input);
        flushSync(() => listeners.get(input)(input.value));
    }
};

// A task of its own lets the browser draw the key first. Keys that come before it share it.
const nextTask = new MessageChannel();
nextTask.port1.onmessage = answer;

const takeFromReact = (event) => {
    if (!listeners.has(event.target) || COMMANDS.includes(event.key)) return;
    // React would walk up the whole tree, twice, for each of a key's six events.
    event.stopPropagation();
    if (event.type !== 'input') return;
    unanswered.add(event.target);
    nextTask.port2.postMessage(null);
};

for (const type of KEY_EVENTS) addEventListener(type, takeFromReact, true);
// A tap can overtake that task, and must find the last key in the form.
for (const type of ['focusout', 'click']) addEventListener(type, answer, true);

/** Gives an input's text to `listener` just after each edit. Only command keys still reach React. */
export const listenToTyping = (input, listener) => {
    listeners.set(input, listener);
};

export const hasUnansweredKey = (input) => unanswered.has(input);
