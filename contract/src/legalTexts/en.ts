const terms = `
These terms are the agreement between you and the operator of Carnation (“we”). You accept them when you create a profile.

## Who can join

Carnation is a community for gay, bi and queer men and non-binary people. You must be 18 or older, use a clear photo of your own face and have one account. A moderator looks at every new profile. Until it is approved, you can look around but not write to anyone.

You sign in with a code that we e-mail to you. Anyone who can read that mailbox can ask for a code, so keep it private and think about setting a PIN.

## What you share

Your words and photos stay yours. You let us store them, resize them and show them to the people you share them with, only to run Carnation and only until you delete them. Share only what you have the right to share, and follow the community rules.

## Moderation

Something that three members report is hidden until a moderator has looked at it. Moderators can reject a profile or photo, remove content and ban an account that breaks the rules. If you are banned, you see the reason and can appeal in the app.

## Premium

Chat and every safety feature are free. Free members see ads. Premium is an optional subscription that you buy through the App Store or Google Play, at the price shown before you pay. It renews until you cancel it in that store, which also handles refunds. **Deleting your account or the app does not cancel it.**

## What we can’t promise

- “Photo reviewed” means that a moderator saw the photo. We don’t check identity or background.
- Events, groups and pages are run by members, not by us.
- The rights section is general information. It can be wrong or out of date, and is not legal advice.
- In some countries, using Carnation can put you in danger. No setting removes that risk.
- Carnation may sometimes be unavailable, and notifications can be late. Don’t rely on it in an emergency.

As far as the law allows, we are not liable for what other members do. Nothing here limits rights that the law gives you as a consumer.

## Leaving, and changes

You can export your data and delete your account in the app at any time. When these terms change, so does the date at the top. If you don’t agree with a change, you can delete your account.
`;

const privacy = `
Being on Carnation says something personal about you, so we collect little and show less. We don’t sell your data. The app has no advertising network, tracker or outside analytics.

## What we keep, and why

- **Your e-mail address**, to sign you in and send the notices you choose.
- **Your profile**: name, birth date, identity, city, photos and anything you add. It reveals your sexual orientation or gender identity, so we ask for your consent first. You withdraw it by deleting your account.
- **Your area**, if you allow location. We reduce your position to a square of about 1 km and keep only the latest square. A pin that you choose to place for yourself or a post is rounded to about 100 m.
- **What you do here**: posts, comments, likes, messages, follows, blocks, groups, events, profile visits, challenge answers, reports and feedback, so that those features work.
- **Your devices**: the model, when it was last used and a notification token.
- **Purchases**: the store’s receipt and when Premium ends. We never see your card.
- **Technical details**: app version, phone model and recent errors, only if you attach them to feedback.

We also count daily totals, such as how many messages were sent. They name nobody. The face check runs on your phone and only counts faces.

## Who sees it

- **Other members** see your profile, age, current city, rough distance, whether you’re online, your visits to their profile, your challenge rank and what you post or join. They never see your e-mail address, birth date or stored area. You can hide more under Privacy and safety. Where we know that a country is dangerous, your profile photos are blurred for members you don’t follow and your distance is hidden unless you choose otherwise.
- **Moderators** see profiles, reports and feedback. When a message is reported, they see it. If the chat is no longer available, for example after a block, they also see up to 10 earlier messages from its sender. They don’t see e-mail addresses, positions or other chats.
- **The people who run our servers** can reach the database. **Chats are not end-to-end encrypted.**
- **Our hosting and e-mail providers** handle data for us. Our e-mails carry no message text, no other member’s name and nothing about sexuality. Apple or Google knows that you downloaded the app and what you bought.
- **Advertisers** get nothing from us. Ads are chosen by country only. Tapping one opens the advertiser’s own site.
- **Authorities** can get data if a law that binds us compels it.

## How long we keep it

- Most things stay until you delete them or your account.
- Your map pin goes when it expires, after 12 hours at most.
- Profile visits go after 30 days.
- A device is signed out after 90 days without use.
- A copy of reported content stays until a moderator decides, even if the original or the account is deleted.
- If a banned account is deleted, we keep a one-way code made from its e-mail address, so that it can’t join again.
- Deleted data can remain in a server backup until that backup is replaced.

## Your choices

In the app you can correct your profile, export your data and delete your account. You can also contact us to object to or restrict how we use your data, and complain to your data protection authority.

## What we can’t protect you from

Another member can photograph their screen, or lie about who they are. Your network provider can see that you connect to Carnation, though not what you do here. Someone who searches your phone closely can find the app, even with a PIN and a neutral icon.
`;

const rules = `
Carnation should feel like a room full of friends. These rules apply everywhere: profiles, posts, chats, groups, pages and events.

## Never out anyone

Don’t reveal that someone is here, or share their name, photos, messages or whereabouts without their permission. For some members, that could mean prison or worse. What is said in a support group stays there.

## Be yourself

Use your own face and your real age. A nickname is welcome. Don’t pretend to be another person or organisation.

## Adults only

You must be 18 or older. Anything that sexualises or endangers a child leads to a ban.

## Be kind

No threats, bullying or blackmail. No hate over race, origin, faith, gender identity, body, age, disability or HIV status. When someone says no or stops answering, leave them be.

## Keep it decent

No nudity or sexual content in profiles, posts, groups, pages or events. In a chat, never send anything sexual that the other person hasn’t asked for.

## No spam or scams

Don’t ask members for money, send the same message to many people, or sell sex, drugs or weapons. A business belongs on a page.

## If something is wrong

Tap Report on the profile, photo, post or message. We don’t tell the other person who reported them. You can also block them, which hides each of you from the other. During a block, what one of you writes under the other’s posts, or in a group that the other owns, is hidden from everyone else too. Moderators can remove content and ban accounts, and a ban can be appealed.
`;

const childSafety = `
Carnation is for adults. We prohibit child sexual abuse and exploitation in every form, including abuse material, grooming, sextortion, trafficking and any sexualised depiction of a minor.

## Prevention

Everyone gives a birth date, and anyone under 18 is refused. A moderator reviews each profile and profile photo before other members can see it.

## Reporting

In the app, tap Report on the profile, photo, post or message and choose the reason about being under 18. These reports go to the top of the moderators’ queue. You can also reach us through the contact page. **If a child is in immediate danger, call the emergency services first.**

## What we do

We remove the content, ban the account, and report child sexual abuse material to the responsible authority as the law requires.
`;

const contact = `
## Questions and ideas

In the app, open Settings and tap Send feedback. Your message goes to the team.

## A member or a post

Tap Report on the profile, photo, post or message. Reports about minors, outing and blackmail are looked at first.

## A ban

Sign in to read the reason and send an appeal.
`;

const accountDeletion = `
## How to delete your Carnation account

1. Open Carnation on any phone and sign in with your e-mail address.
2. Open the menu on Home, then Settings. If your profile is unfinished or was rejected, tap the three dots at the top instead. If you are banned, scroll down.
3. Tap Delete account and confirm.

If you can’t use the app, write to us from the e-mail address of your account and ask us to delete it.

**Deleting your account does not cancel Premium.** Cancel it in the App Store or Google Play.

## What is deleted at once

Your e-mail address, profile, photos, area, posts, comments, likes, follows, feedback and the content of every message you sent. Your groups pass to their longest-standing member, your pages close and your upcoming events are cancelled. A very large account is hidden at once, and deleting its content takes longer.

## What stays

- What other people wrote, including their messages to you.
- Events that you created for a group, without your name. The title, time and place of your other cancelled events stay until they would have ended.
- A copy of reported content, until a moderator decides on the report.
- If the account was banned, a one-way code made from its e-mail address, so that it can’t join again.
- Server backups, until they are replaced.
`;

/** A `body` is Markdown. A key of `documents` is the last segment of the public page's path. */
export const en = {
  updatedLabel: 'Last updated',
  operatorTitle: 'Who runs Carnation',
  documents: {
    terms: { title: 'Terms', body: terms },
    privacy: { title: 'Privacy notice', body: privacy },
    rules: { title: 'Community rules', body: rules },
    'child-safety': { title: 'Child safety standards', body: childSafety },
    contact: { title: 'Contact', body: contact },
    'delete-account': { title: 'Delete your account', body: accountDeletion },
  },
};
