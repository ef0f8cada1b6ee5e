import answers from './answers.json' with { type: 'json' };
import categories from './categories.json' with { type: 'json' };
import coaching from './coaching.json' with { type: 'json' };
import insights from './insights.json' with { type: 'json' };
import mail from './mail.json' with { type: 'json' };
import replies from './replies.json' with { type: 'json' };

export const tr = { answers, categories, coaching, insights, mail, replies };
