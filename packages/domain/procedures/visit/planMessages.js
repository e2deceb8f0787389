/** @typedef {import('../../check/types.js').FindingMessage} FindingMessage */

const DAILY_SCHEDULE_REASON = {
  ja: '滞在予定表には、到着から帰国まで毎日の予定を書きます。',
  en: 'The schedule of stay covers every day from arrival to departure.',
  vi: 'Lịch trình phải ghi đủ từng ngày từ khi đến tới khi về.',
  zh: '滞在预定表须写明从抵达到回国每一天的安排。',
  ne: 'कार्यतालिकामा आएदेखि फर्कने दिनसम्म हरेक दिनको योजना चाहिन्छ।',
};
const LODGING_REASON = {
  ja: '外務省は、ホテルの名称・所在地・電話番号の記入を求めています。予約は要りません。',
  en: 'Japan’s foreign ministry asks for each hotel’s name, address and phone number. No booking is needed.',
  vi: 'Bộ Ngoại giao Nhật yêu cầu ghi tên, địa chỉ và số điện thoại khách sạn. Không cần đặt phòng.',
  zh: '外务省要求填写酒店的名称、地址和电话，无需预订。',
  ne: 'जापानको परराष्ट्र मन्त्रालयले होटलको नाम, ठेगाना र फोन नम्बर माग्छ। बुक गर्नु पर्दैन।',
};
const LODGING_REMEDY = {
  ja: 'その日を開いて、泊まる予定の場所を入力してください。',
  en: 'Open that day and enter where they expect to stay.',
  vi: 'Mở ngày đó và nhập nơi dự định nghỉ.',
  zh: '请打开当天，填写预定的住宿地点。',
  ne: 'त्यो दिन खोलेर बस्ने ठाउँ लेख्नुहोस्।',
};

/** @type {Record<string, FindingMessage>} */
export const PLAN_MESSAGES = {
  itinerary_missing: {
    title: {
      ja: '滞在予定がまだありません',
      en: 'There is no visit plan yet',
      vi: 'Chưa có lịch trình',
      zh: '还没有停留计划',
      ne: 'भ्रमण योजना अझै बनेको छैन',
    },
    reason: DAILY_SCHEDULE_REASON,
    remedy: {
      ja: '到着日と日数を入力すると、案ができます。',
      en: 'Enter the arrival date and the number of days to get a draft.',
      vi: 'Nhập ngày đến và số ngày để có bản nháp.',
      zh: '输入抵达日期和天数即可生成草案。',
      ne: 'आउने मिति र बस्ने दिनको सङ्ख्या लेखेपछि मस्यौदा बन्छ।',
    },
  },
  itinerary_unconfirmed: {
    title: {
      ja: '滞在予定が下書きのままです',
      en: 'The visit plan is still a draft',
      vi: 'Lịch trình vẫn là bản nháp',
      zh: '停留计划仍是草案',
      ne: 'भ्रमण योजना अझै मस्यौदा हो',
    },
    reason: {
      ja: '提出する予定は、実際の予定でなければなりません。',
      en: 'The schedule you file must be what you really intend to do.',
      vi: 'Lịch trình nộp đi phải là dự định thật của bạn.',
      zh: '提交的计划必须是真实的打算。',
      ne: 'बुझाउने कार्यतालिका तपाईंको साँचो योजना हुनुपर्छ।',
    },
    remedy: {
      ja: '内容を読んで直し、「この予定にする」を押してください。',
      en: 'Read it, change what differs, then tap “Use this plan”.',
      vi: 'Đọc lại, sửa chỗ chưa đúng rồi nhấn “Dùng lịch trình này”.',
      zh: '请核对并修改，然后点“使用此计划”。',
      ne: 'पढेर नमिलेको सच्याउनुहोस्, अनि “यही योजना राख्ने” थिच्नुहोस्।',
    },
  },
  itinerary_address_changed: {
    title: {
      ja: '滞在予定は以前の住所で作られています',
      en: 'The visit plan was made for another address',
      vi: 'Lịch trình được lập cho địa chỉ khác',
      zh: '停留计划是按以前的住址制定的',
      ne: 'भ्रमण योजना अर्कै ठेगानाका लागि बनेको हो',
    },
    reason: {
      ja: '行き先や空港が、今の住所から遠いかもしれません。',
      en: 'Its trips and airport may be far from the present home.',
      vi: 'Các điểm đến và sân bay có thể xa nhà hiện tại.',
      zh: '目的地和机场可能离现住址很远。',
      ne: 'घुम्ने ठाउँ र विमानस्थल अहिलेको घरबाट टाढा हुन सक्छन्।',
    },
    remedy: {
      ja: '滞在予定を開いて案を更新してください。自分で直した日は残ります。',
      en: 'Open the plan and update its suggestions. The days you edited are kept.',
      vi: 'Mở lịch trình và cập nhật gợi ý. Những ngày bạn đã sửa được giữ nguyên.',
      zh: '请打开计划并更新建议。您修改过的日子会保留。',
      ne: 'योजना खोलेर सुझाव अद्यावधिक गर्नुहोस्। तपाईंले सच्याएका दिन रहन्छन्।',
    },
  },
};

/** @type {Record<string, FindingMessage>} */
export const DAY_MESSAGES = {
  itinerary_gap: {
    title: {
      ja: '{date}の予定がありません',
      en: 'Nothing is planned for {date}',
      vi: 'Chưa có kế hoạch cho ngày {date}',
      zh: '{date}没有安排',
      ne: '{date} को योजना छैन',
    },
    reason: DAILY_SCHEDULE_REASON,
    remedy: {
      ja: 'その日を開いて予定を選んでください。',
      en: 'Open that day and choose what they will do.',
      vi: 'Mở ngày đó và chọn hoạt động.',
      zh: '请打开当天并选择安排。',
      ne: 'त्यो दिन खोलेर के गर्ने छान्नुहोस्।',
    },
  },
  lodging_missing: {
    title: {
      ja: '{date}の宿泊先がありません',
      en: 'No lodging for the night of {date}',
      vi: 'Chưa có nơi nghỉ đêm {date}',
      zh: '{date}晚没有住宿地点',
      ne: '{date} को रातको बास छैन',
    },
    reason: LODGING_REASON,
    remedy: LODGING_REMEDY,
  },
  hotel_unnamed: {
    title: {
      ja: '{date}のホテル名が未入力です',
      en: 'Name the hotel for {date}',
      vi: 'Chưa ghi tên khách sạn ngày {date}',
      zh: '{date}的酒店名称未填写',
      ne: '{date} को होटलको नाम लेख्नुहोस्',
    },
    reason: LODGING_REASON,
    remedy: LODGING_REMEDY,
  },
  itinerary_unprintable: {
    title: {
      ja: '{date}の予定に印字できない文字があります',
      en: 'Some text for {date} cannot be printed',
      vi: 'Có ký tự không in được ở ngày {date}',
      zh: '{date}的内容含无法打印的文字',
      ne: '{date} का केही अक्षर छाप्न मिल्दैन',
    },
    reason: {
      ja: '次の文字は滞在予定表に使えません：{characters}',
      en: 'The schedule cannot show these characters: {characters}',
      vi: 'Lịch trình không hiển thị được các ký tự: {characters}',
      zh: '预定表无法显示这些文字：{characters}',
      ne: 'कार्यतालिकामा यी अक्षर देखिँदैनन्: {characters}',
    },
    remedy: {
      ja: '日本語かローマ字で書き直してください。',
      en: 'Write it again in Japanese or Roman letters.',
      vi: 'Hãy viết lại bằng tiếng Nhật hoặc chữ Latinh.',
      zh: '请用日文或拉丁字母重新填写。',
      ne: 'जापानी वा रोमन अक्षरमा फेरि लेख्नुहोस्।',
    },
  },
  day_trip_too_far: {
    title: {
      ja: '{date}は日帰りには遠すぎます',
      en: 'The trip on {date} is too far for one day',
      vi: 'Chuyến đi ngày {date} quá xa để về trong ngày',
      zh: '{date}的行程太远，难以当天往返',
      ne: '{date} को यात्रा एकै दिनका लागि धेरै टाढा छ',
    },
    reason: {
      ja: '自宅から{maxKm}kmを超えるか飛行機が必要で、無理のある予定に見えるおそれがあります。',
      en: 'It is over {maxKm} km from home or needs a flight, so it may look unrealistic.',
      vi: 'Cách nhà hơn {maxKm} km hoặc phải đi máy bay nên có thể bị xem là thiếu thực tế.',
      zh: '离家超过{maxKm}公里或需要乘飞机，可能显得不现实。',
      ne: 'घरबाट {maxKm} किमिभन्दा टाढा वा उडान चाहिने भएकाले अव्यावहारिक देखिन सक्छ।',
    },
    remedy: {
      ja: '宿泊にするか、近い行き先を選んでください。',
      en: 'Make it an overnight trip, or choose somewhere nearer.',
      vi: 'Hãy nghỉ qua đêm hoặc chọn nơi gần hơn.',
      zh: '请改为过夜，或选择更近的地方。',
      ne: 'रात बस्ने बनाउनुहोस् वा नजिकको ठाउँ छान्नुहोस्।',
    },
  },
};

/** @type {FindingMessage} */
export const PLAN_MISMATCH_MESSAGE = {
  title: {
    ja: '「{name}」が滞在予定と違います',
    en: '“{name}” differs from the visit plan',
    vi: '“{name}” khác với lịch trình',
    zh: '“{name}”与停留计划不一致',
    ne: '“{name}” भ्रमण योजनासँग मिल्दैन',
  },
  reason: {
    ja: '査証申請書と滞在予定表は、照らし合わせて審査されます。',
    en: 'The visa form and the schedule of stay are read side by side.',
    vi: 'Đơn xin thị thực và lịch trình được xem cùng nhau.',
    zh: '签证申请表和滞在预定表会一并审阅。',
    ne: 'भिसा फारम र कार्यतालिका सँगै हेरिन्छ।',
  },
  remedy: {
    ja: '滞在予定では「{planValue}」です。どちらかを直してください。',
    en: 'The plan says {planValue}. Change this answer or the plan.',
    vi: 'Lịch trình ghi {planValue}. Hãy sửa câu trả lời này hoặc lịch trình.',
    zh: '计划中为“{planValue}”。请修改此项或计划。',
    ne: 'योजनामा {planValue} छ। यो उत्तर वा योजना सच्याउनुहोस्।',
  },
};
