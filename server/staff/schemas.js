import { pageQuery } from '@turnout/rules/paging.js';
import { person } from '@turnout/rules/people.js';
import { report, reportStatus } from '@turnout/rules/reports.js';
import { queryValue } from '@turnout/rules/values.js';
import { z } from 'zod';

const anyPerson = person.extend({
    handle: z.string().nullable().describe('Null once the account is deleted'),
});

const content = z.object({
    text: z.string(),
    hidden: z.boolean().describe('Members cannot see it'),
    photoUrls: z.array(z.string()).optional(),
    groupName: z.string().nullish(),
    activityTitle: z.string().optional(),
    startAt: z.string().optional(),
    placeLabel: z.string().optional(),
    earlierComments: z.array(z.object({ author: anyPerson, body: z.string() })).optional(),
});

export const staffReport = report.extend({
    reporter: anyPerson,
    reportedUser: anyPerson.describe("The person, or the target's host, author or owner"),
    reportedText: z.string().describe('What the target said when it was reported'),
    content: content.nullable().describe('The target as it is now; null once it is gone'),
});

export const reportsQuery = pageQuery.extend({ status: queryValue(reportStatus) });

export const decision = z.object({
    status: reportStatus.exclude(['open'], 'Use actioned or dismissed'),
    suspendsAuthor: z
        .boolean('Use true or false')
        .optional()
        .describe('When actioning content, also suspend its host, author or owner'),
});

export const suspension = z.object({
    id: z.string(),
    createdAt: z.date(),
    person: anyPerson.nullable().describe('Null once the account is erased'),
});
