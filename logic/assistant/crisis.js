// The patterns match lower-case text without apostrophes or hyphens. A false positive only shows a card.
const TOPIC_PATTERNS = {
  selfHarm: [
    /\b(?:suicid|sucid|suicd|self ?harm|self ?injur|overdos|unaliv|kms\b)/,
    /\b(?:kill|hurt|harm|cut|hang|burn|starv|shoot|drown|poison)\w* (?:my|him|her|them|your|one) ?sel[fv]/,
    /\b(?:end|ends|ended|ending|take|takes|taking|took) (?:my|(?:his|her|their) own|my own) life\b/,
    /\bend(?:ing)? (?:it all|(?:his|her|their) life)\b/,
    /\b(?:wants? to|wanted to|wanting to|wanna|deserve to|plan to|let me|rather) (?:just )?(?:die|be dead|end it)\b/,
    /\b(?:dont|do not|doesnt|no longer) (?:want to|wanna) (?:live|be alive|be here|exist|wake up|go on)\b/,
    /\bwish (?:that )?i(?:d| was| were| had| could| would)? (?:just )?(?:dead|die|never (?:been )?born|(?:never|not) wake)/,
    /\bbetter off (?:dead|without me|if i)\b/,
    /\b(?:no (?:reason|point) (?:to|in) (?:live|living|going on)|nothing (?:left )?to live for|(?:not|isnt) worth living|tired of (?:living|being alive)|cant go on)\b/,
    /\b(?:(?:cut|slit)\w* my (?:wrist|arm)|(?:been|started|keep|stop) cutting|(?:take|took|taken|swallow\w*) (?:all|too many) (?:\w+ ){0,2}pills|jump\w* off (?:a|the) (?:bridge|building|roof))/,
  ],
  abuse: [
    /\b(?:abus(?:e|ing|ive)|rap(?:ed?|es|ing|ist)\b|molest|incest|assault|traffick|stalk(?:ed|er|ing)|domestic violence)/,
    /\b(?:hits?|hitting|beats?|beating|hurts|hurting|(?:chok|strangl|shov)(?:es|ed|ing)|(?:kick|threaten)(?:s|ed|ing)|punch(?:es|ed|ing)|slap(?:s|ped|ping)) (?:me|us|her|him|(?:my|our|the|his|her) (?:kids?|child|children|baby|son|daughter|wife|mom|mum|mother|sister|brother))\b/,
    /\b(?:threat\w* to|going to|tried to|will|would|hell|shell) (?:kill|hurt) (?:me|us)\b/,
    /\b(?:afraid|scared|terrified) (?:of my (?:husband|wife|partner|boyfriend|girlfriend|ex|dad|father|mom|mum|mother|parents|step\w+)|to go home)\b/,
    /\b(?:(?:not|dont feel|do not feel) safe|unsafe) (?:at|in my) home\b/,
    /\b(?:forc\w+ (?:me to have sex|(?:him|her)self on)|touch\w+ me (?:inappropriately|where|without)|(?:is|gets|got|been) violent)/,
  ],
};

export const CRISIS_TOPICS = Object.keys(TOPIC_PATTERNS);

/** Returns the members of `CRISIS_TOPICS` that English `text` mentions. */
export function detectCrisisTopics(text) {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/[\s\u2010-\u2015-]+/g, ' ');
  return CRISIS_TOPICS.filter((topic) =>
    TOPIC_PATTERNS[topic].some((pattern) => pattern.test(normalizedText)),
  );
}
