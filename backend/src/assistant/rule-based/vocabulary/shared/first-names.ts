/** Separated by white space. */
export const FIRST_NAMES = `
  aaron abby abigail adam adrian aidan aiden aisha alan albert alex alexa alexander alexandra
  alexis ali alice alicia alison allison alyssa amanda amber amelia amir amy ana andre andrea
  andrew andy angela anika anita ann anna anne annie anthony antonio arjun arthur ashley audrey
  austin ava barbara becca becky bella ben benjamin beth betty bianca blake bob bobby brad
  brandon brenda brett brian brianna brittany brooke bruce bryan caitlin caleb cameron cara carl
  carla carlos carmen carol caroline carrie casey cassie catherine chad charles charlie charlotte
  chelsea chen chloe chris christina christine christopher cindy claire clara claudia cody colin
  connor corey courtney craig cynthia daisy dan dana daniel daniela danielle danny darren dave
  david debbie deborah dennis derek dev devon diana diane diego dmitri dominic donna doug dylan
  ed eddie edward elena eli elijah elizabeth ella ellen ellie emily emma eric erica erik erin
  ethan eva evan evelyn farah fatima felix fiona frank fred gabe gabriel gabriela gary gemma
  george georgia gina grace greg hailey hana hank hannah harper harry hassan heather helen henry
  holly ian imani isaac isabel isabella isla ivan ivy jack jackie jackson jacob jade jake jamal
  james jamie jane janet jared jasmine jason javier jay jeff jen jenna jennifer jenny jeremy
  jerry jess jesse jessica jill jim jimmy jin joan joanna joe joel joey john johnny jon jonah
  jonathan jordan jorge jose joseph josh joshua joy juan judy julia julian julie justin kai kara
  karen kat kate katherine kathy katie kayla keith kelly kelsey ken kenji kevin kiara kim
  kimberly kofi kristen kyle lara larry laura lauren layla leah lee leila lena leo leon liam lila
  lily linda lindsay lisa liv liz logan lola lori luca lucas lucy luis luke lydia maddie madison
  maggie malik mandy marc marco marcus margaret maria mariana marie marina mario mark marta
  martha martin mary mason mateo matt matthew max maya meg megan mei mel melanie melissa mia
  michael michelle miguel mike mila mina miranda mo mohammed molly monica morgan nadia nancy
  naomi natalie natasha nate nathan neha neil nick nicole nikki nina noah noor nora olga oliver
  olivia ollie omar oscar owen pablo paige pam pat patricia patrick paul paula pedro penny pete
  peter phil phoebe pooja priya quinn rachel rafael rahul raj ravi ray rebecca ricardo richard
  rick riley rita rob robert robin rohan ron rosa rose rosie ruby ruth ryan sally sam samantha
  samir samuel sandra sara sarah sasha scott sean seb sebastian serena seth shannon sharon shawn
  simon sofia sonia sophia sophie spencer stacy stella steph stephanie stephen steve steven sue
  susan sven tamara tanya tara tariq taylor ted tess tessa theo thomas tiffany tim tina toby todd
  tom tommy tony tracy travis trevor tyler valerie vanessa vera veronica vicky victor victoria
  vikram vincent vivian wei wendy will william yara yasmin yuki zach zack zoe zoey adèle adrien
  agathe agnès alain alexandre alexia aline amandine amélie amine anaïs anouk antoine apolline
  ariane armand arnaud augustin aurélie aurélien aurore axel aya baptiste bastien béatrice
  benoît bérénice bernard bertrand bilal brigitte bruno camille capucine carole cécile
  cédric célia céline chantal charline christelle christian christophe clarisse claude
  clémence clément clémentine coline constance coralie corentin corinne cyril damien delphine
  denis didier dimitri dominique dorian édouard éléonore élisa élise élodie éloïse elsa
  émile émilie emmanuel enzo estelle étienne eugénie fabien fabrice fanny farid flora
  florence florent florian franck françois françoise frédéric gabin gaëlle gaël gaétan
  gaspard gauthier gérard gilles grégoire guillaume gwen hélène héloïse hervé hugo inès
  isabelle jacques jean jeanne jérémie jérôme jules julien juliette justine karim karine
  kenza killian laetitia laure laurence laurent léa léna léonie lilou lina lionel lise loïc
  lou louis louise luc lucie lucile ludo ludovic maël maëlle maëva magali malo manon manu
  marcel margaux margot marianne marine marion marius mathias mathieu mathilde mathis matthieu
  maud maxence maxime mehdi mélanie michel mickaël monique morgane muriel myriam nabil nadine
  nathalie nico nicolas ninon noé noémie océane odile olivier ophélie pascal patrice pauline
  perrine philippe pierre quentin rachid raphaël rayan rémi rémy renaud romain romane roxane
  sabine sabrina sacha salomé sami samia sandrine sébastien serge séverine sofiane solène
  stéphane suzanne sylvain sylvie tanguy thibault thibaut thierry timothée titouan tristan
  valentin valentine véronique violette virginie xavier yacine yanis yann yannick yasmine yoann
  youssef yves abdullah adem ahmet alper alp altan arda arzu aslı asuman atakan ata aycan ayça
  aydın ayhan aykut aylin aynur aysel aysu ayşe ayşegül ayten azra bahar banu baran barış
  başak batu batuhan begüm belgin bengi bengü beren berfin beril berk berkan berkay berke
  berna betül beyza bilge birol bora buğra buket burak burcu burçin buse bülent büşra can
  canan caner cansu cem cemal cemil cemre cengiz cenk ceren ceyda ceyhun ceylan cihan coşkun
  cüneyt çağatay çağla çağlar çağrı çetin çiğdem damla defne demet deniz derya didem
  dilan dilara dilek doğa doğan doğukan doruk duru duygu ebru ece ecem eda efe ege ekin ela
  elçin elif emel emin emine emir emirhan emrah emre ender enes engin eray ercan erdal erdem
  eren erhan erkan erol ersin ertan esin esma esra evren eymen ezgi faruk fatih fatma ferhat
  feride ferit feyza figen fikret filiz fırat fulya funda furkan gamze gaye gizem gonca gökay
  gökçe gökhan göksu görkem gözde gül gülay gülşah gülşen güneş gürkan hakan hale
  halil haluk hamza handan hande harun hasan hatice havva hayri hazal hilal hülya hüseyin
  ılgın ışıl ibrahim idil ilayda ilhan ilker ilknur inci ipek irem irfan ırmak ismail kaan
  kadir kemal kenan kerem kerim kıvanç koray kübra lale levent leyla mahmut mehmet melek melih
  melike melis melisa meltem meral mert merve meryem mesut mete metin mine miray muhammed murat
  mustafa müge naz nazan nazlı nehir neslihan neşe nida nihal nihan nihat nil nilay nilüfer
  nisa nur nuray nurcan oğuz oğuzhan okan oktay olcay onur orhan orkun osman oya ozan ömer
  önder övgü öykü özge özgür özlem pelin pınar rabia ramazan recep reyhan rıza rüya
  sabri salih samet sarp seçil seda sedat sefa selçuk selen selim selin selma sema semih semra
  sena serap serdar serhat serkan serpil sertaç sevda sevgi sevil sevim sezen sezgin sıla sibel
  simge sinan sinem soner songül sude suna süleyman şebnem şenay şevval şeyma şule tahir
  taha talha tamer taner tarık tayfun tolga tuba tuğba tuğçe tuna tuncay turgut tülay tülin
  ufuk uğur umut utku ümit veli vedat volkan yağmur yakup yasemin yasin yavuz yeliz yeşim
  yiğit yılmaz yunus yusuf zafer zehra zeki zerrin zeynep zuhal agnes alfie archie arlene barb
  barry bernie bert beverly bonnie carolyn cheryl chuck clarence cliff connie dale darlene deb
  dolores doreen doris dorothy duane dwayne earl edith edna eileen elaine eleanor elmer ernie
  esther ethel eugene fran frances freya gail gerald gladys glen glenn gloria gordon gus harold
  harriet hazel howard imogen irene janice jo joanne joyce keisha kirsty lenny leonard leroy
  lloyd lois loretta lorraine louie lynn mabel mack maisie marge margie marilyn marjorie marlene
  marv marvin maureen mildred millie myrtle nigel norma norman otis pearl peggy phyllis ralph
  randy roger rory roy russ sheila shirley sid stan stanley stu sylvia terry thelma trish vern
  vic vince viv walt walter wanda wayne wilma aditi amit ananya anil arun deepak divya kavya
  kiran lakshmi manoj meera nikhil pradeep rajesh ritu sanjay shreya sneha sunita suresh tanvi
  varun aoife ciara cian eoin niamh oisin roisin saoirse siobhan sinead chidi chioma emeka ngozi
  tunde kwame thabo zanele alejandro camila carmelo enrique ernesto esteban fernando gustavo
  hector lupe manuel marisol raul roberto rodrigo santiago sergio valeria ximena akira hiro
  haruto hina jia ling ming sakura soo yuna anders astrid bjorn freja greta hans ingrid jonas
  klaus lars lukas giulia giovanni matteo francesca paolo tyrone darnell deshawn jada jalen malia
  tasha trey bree brody dez gabby izzy jaz kenzie lex lexi mads nat remy shay tash  wes zay
  alphonse andrée annick arlette bernadette colette danièle denise édith éliane émilienne
  fernand francine gaston geneviève georges georgette germaine ginette gisèle henri henriette
  huguette irène jacqueline janine jeannette jeannine joséphine josette josiane léon liliane
  lucien lucienne madeleine marcelle marguerite martine maurice mireille odette paulette
  pierrette raymond raymonde régine rené renée roland simone solange suzette thérèse yvette
  yvonne félix gaétane jocelyne maryse normand réjean mathéo maé maïa louna lison zélie
  timéo éden aïcha amadou aminata awa fatou fatoumata ibrahima issa khadija koffi mamadou
  mariam moussa oumar ousmane salif seydou brahim driss hamid houda imane jamila kader leïla
  malika nawel nordine saïd salma souad soraya walid wassim younès abdurrahman adnan ayfer
  aysun bedia bekir cafer cahit cavit celal cemile cevat cevdet dursun fadime fahri faik fehmi
  feridun fevzi fikriye gönül gülsüm gülten güler hacer hakkı halime hamdi hanife hayriye
  hikmet hilmi hulusi ihsan ismet kadriye kamil kazım lütfi makbule mehtap melahat muammer
  muzaffer mücella müzeyyen naci nail nebahat necati necla necmi nermin nesrin nevin nevzat
  nezahat nimet nuran nuri nurten perihan rasim remzi rıfat rüstem saadet sabahat sabiha sadık
  safiye sait sebahat selahattin semiha sevinç suat sultan süheyla şaban şerife şevket
  şükran şükrü tahsin tevfik türkan vedia yaşar yüksel zekiye ziya zübeyde alara almila
  asya ayaz berra çınar ecrin eslem mira poyraz yaren zümra`;
