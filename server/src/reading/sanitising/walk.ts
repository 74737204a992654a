import { isTag, isText, type Document, type Element } from 'domhandler';

interface Visitor {
    text(text: string): void;
    /** Says whether to go inside. `leave` follows only for an element that was entered. */
    enter(element: Element): boolean;
    leave(element: Element): void;
}

/** Visits a document in reading order without recursion, so that no nesting can overflow the stack. */
export function walk(document: Document, visitor: Visitor): void {
    const entered: Element[] = [];
    let node = document.firstChild;
    while (node || entered.length > 0) {
        if (!node) {
            const element = entered.pop()!;
            visitor.leave(element);
            node = element.next;
        } else if (isTag(node) && visitor.enter(node)) {
            entered.push(node);
            node = node.firstChild;
        } else {
            if (isText(node)) visitor.text(node.data);
            node = node.next;
        }
    }
}
