import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { en } from './en';

export const ar: typeof en = {
  formatCode: code => ({
    subject: 'رمز التأكيد',
    text: `رمزك هو ${code}\n\nالرمز صالح لمدة ${SIGN_IN_CODE_LIFETIME_MINUTES} دقائق. إن لم يكن الطلب منك، فيمكن تجاهل هذه الرسالة.\n`,
  }),
  notificationSubjects: {
    message: 'لديك رسالة جديدة',
    invite: 'لديك دعوة جديدة',
    follow: 'لديك متابعة جديدة',
    comment: 'لديك تعليق جديد',
    event: 'طرأ تغيير على فعالية',
    account: 'هناك تحديث يخص حسابك',
    moderation: 'هناك ما ينتظر مراجعتك',
  },
  formatNotificationText: unsubscribeUrl =>
    `التفاصيل في التطبيق.\n\nلإيقاف الرسائل المماثلة:\n${unsubscribeUrl}\n`,
  unsubscribePages: {
    confirm: {
      title: 'إيقاف هذه الرسائل؟',
      message: 'ستبقى إعدادات الإشعارات الأخرى كما هي.',
      action: 'إيقاف هذه الرسائل',
    },
    done: {
      title: 'تم إيقاف هذه الرسائل',
      message: 'يمكنك إعادة تفعيلها من إعدادات التطبيق.',
    },
    invalid: {
      title: 'هذا الرابط لا يعمل',
      message: 'يمكنك إيقاف رسائل البريد من إعدادات التطبيق.',
    },
  },
};
