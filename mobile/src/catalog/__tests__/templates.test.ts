import { REWARD_TEMPLATES } from '../rewardTemplates';
import { suggestRewardTemplates, suggestTaskTemplates } from '../suggestions';
import { TASK_TEMPLATES } from '../taskTemplates';
import { buildRewardDraftFromTemplate, buildTaskDraftFromTemplate } from '../templateDrafts';

describe('drafts from templates', () => {
  const taskDrafts = TASK_TEMPLATES.map((template) => buildTaskDraftFromTemplate(template, ['maya']));

  it('makes "Reading time" a daily task of 5 without approval', () => {
    const actual = taskDrafts.find((draft) => draft.title === 'Reading time');

    expect(actual).toMatchObject({ value: 5, frequency: 'daily', needsApproval: false, childIds: ['maya'] });
  });

  it("does not copy a template's ages into the task", () => {
    const actual = taskDrafts.filter((draft) => draft.minAge !== null || draft.maxAge !== null);

    expect(actual).toEqual([]);
  });

  it('makes "Movie pick" a reward of 20 for every child', () => {
    const actual = REWARD_TEMPLATES.map(buildRewardDraftFromTemplate).find(
      (draft) => draft.title === 'Movie pick',
    );

    expect(actual).toMatchObject({ cost: 20, childIds: [] });
  });
});

describe('suggestions', () => {
  it.each([2, 4, 7, 10, 13, 16, 18])('offers five tasks and four rewards at age %i', (age) => {
    const actual = [suggestTaskTemplates(age).length, suggestRewardTemplates(age).length];

    expect(actual).toEqual([5, 4]);
  });

  it('offers no homework at age 4', () => {
    const actual = suggestTaskTemplates(4).map((template) => template.title);

    expect(actual).not.toContain('Homework');
  });
});
